/** Names of the maximum length, 40 characters. */
export const LONG_NAMES = {
  home: 'Grandma and Grandpa’s Cottage by the Sea',
  device: 'Upstairs landing alarm by the linen door',
  room: 'Second-floor guest bedroom and playrooms',
};
