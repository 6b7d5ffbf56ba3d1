import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { closeScreen } from '@/application/interaction/navigation';
import { useScreenExit } from '@/application/interaction/use-screen-exit';
import { useContactsQuery } from '@/application/queries/home-queries';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/design-system';

import { ContactForm } from './contact-form';

export function EditContactScreen() {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const contactsQuery = useContactsQuery(useCurrentHome().id);
  const contact = contactsQuery.data?.items.find(({ id }) => id === contactId);
  const isDeleted = contactsQuery.data !== undefined && !contact;
  useScreenExit(isDeleted, closeScreen);

  if (contact) return <ContactForm contact={contact} />;

  return (
    <Screen title={t('contacts.form.editTitle')}>
      <QueryContent query={contactsQuery} skeleton={<ListSkeleton rowCount={4} />} />
    </Screen>
  );
}
