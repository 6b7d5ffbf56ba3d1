import { t } from 'i18next';

/** "Rosa", "Rosa and Dev" or "You, Sam and Rosa". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('common.pair', { first: items.slice(0, -1).join(', '), last });
}

/** "Kitchen · 4 min", leaving out absent parts. */
export function joinDetails(...parts: (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
