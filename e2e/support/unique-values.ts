import { randomBytes, randomInt } from 'node:crypto';

export function generateEmail() {
  return `user-${randomBytes(4).toString('hex')}@example.com`;
}

/** A valid US number in E.164 form. */
export function generatePhoneNumber() {
  return `+1202${randomInt(2_200_000, 3_000_000)}`;
}
