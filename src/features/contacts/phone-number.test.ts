import { convertToE164 } from './phone-number';

it.each([
  ['(202) 555-0142', 'US', '+12025550142'],
  ['1.202.555.0142', 'US', '+12025550142'],
  ['\u202A+1\u00A0(202)\u00A0555\u20110142\u202C', 'GB', '+12025550142'],
  ['(+44) 7911 123456', 'US', '+447911123456'],
  ['07911 123456', 'GB', '+447911123456'],
  ['+44 (0)7911 123456', 'US', '+447911123456'],
  ['0044 7911 123456', 'DE', '+447911123456'],
  ['0151/23456789', 'DE', '+4915123456789'],
  ['＋８１ ９０－１２３４－５６７８', 'JP', '+819012345678'],
  ['٠٥٠١٢٣٤٥٦٧', 'SA', '+966501234567'],
  ['+12025550142', undefined, '+12025550142'],
  ['+12025550142', '419', '+12025550142'],
])('converts %j in region %s', (input, regionCode, expected) => {
  expect(convertToE164(input, regionCode)).toBe(expected);
});

it.each([
  ['a number without its area code', '555 0142', 'US'],
  ['a national number of another country', '0412 345 678', 'US'],
  ['a national number without a region', '202 555 0142', undefined],
  ['an extension', '202 555 0142 ext. 12', 'US'],
  ['two numbers', '202 555 0142 or 202 555 0143', 'US'],
  ['words', 'ask Rosa', 'US'],
  ['oversized input', '2'.repeat(10_000), 'US'],
])('refuses %s', (_, input, regionCode) => {
  expect(convertToE164(input, regionCode)).toBeUndefined();
});
