import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/application/queries/query-keys';
import { updateCachedData } from '@/application/realtime/cache-updates';
import type { Contact, ContactList } from '@/models';

export function updateCachedContacts(
  queryClient: QueryClient,
  homeId: string,
  updateContacts: (contacts: Contact[]) => Contact[],
): void {
  updateCachedData<ContactList>(queryClient, queryKeys.contacts(homeId), (list) => ({
    ...list,
    items: updateContacts(list.items),
  }));
}
