import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeText } from '@/application/interaction/forms';

/**
 * The E.164 form of a typed number, or undefined if it cannot receive a text message. A number
 * without a country code is read as a national number of `regionCode`.
 */
export function convertToE164(text: string, regionCode: string | undefined): string | undefined {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  // The parser accepts brackets only after the plus sign, and people also write "(+44)".
  const typedNumber = normalizeText(text).normalize('NFKC').replace(/^\(\+/, '+(');
  // Without `extract: false`, the first of two numbers, or a part of one, would be accepted.
  const number = parsePhoneNumberFromString(typedNumber, { defaultCountry, extract: false });
  return number?.isValid() && !number.ext ? number.number : undefined;
}

/** "+1 202 555 0142" */
export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
