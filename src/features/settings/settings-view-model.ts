import { t } from 'i18next';

import { formatList } from '@/content/format-text';
import { formatShortDate } from '@/content/format-time';
import type { Contact, Membership, Subscription } from '@/models';

const MAX_LISTED_NAMES = 3;

/** The first word of `name`, or all of it if that word is an abbreviation such as "Dr.". */
function shortenName(name: string): string {
  const [firstWord = name] = name.split(' ');
  return firstWord.endsWith('.') ? name : firstWord;
}

/** "Rosa and Dev", or "Rosa, Dev and 3 others". */
function summarizeNames(fullNames: string[]): string {
  const names = fullNames.map(shortenName);
  if (names.length <= MAX_LISTED_NAMES) return formatList(names);

  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return formatList([
    ...listedNames,
    t('settings.others', { count: names.length - listedNames.length }),
  ]);
}

export function summarizeContacts(contacts: Contact[]): string {
  if (contacts.length === 0) return t('settings.contacts.none');
  return summarizeNames(contacts.map(({ name }) => name));
}

export function summarizeMembers(memberships: Membership[], currentUserId: string): string {
  const otherNames = memberships
    .filter(({ userId }) => userId !== currentUserId)
    .flatMap(({ displayName }) => displayName ?? []);
  if (otherNames.length === 0) return t('settings.onlyYou');
  return summarizeNames([t('members.you'), ...otherNames]);
}

export function summarizeSubscription({ active, expiresAt }: Subscription, now: Date): string {
  if (!expiresAt) return t('settings.plus.offer');
  const date = formatShortDate(expiresAt, now);
  return t(active ? 'settings.plus.active' : 'settings.plus.expired', { date });
}
