/** The maker's pages, on a domain that is reserved for documentation. */
export const exampleUrls = {
  shopUrl: 'https://shop.example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
