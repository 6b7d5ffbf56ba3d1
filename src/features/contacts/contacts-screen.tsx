import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { useDeliveryChannelsQuery } from '@/application/queries/delivery-queries';
import { useContactsQuery } from '@/application/queries/home-queries';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo, Note, Skeleton, Text } from '@/design-system';
import type { ContactList, Home } from '@/models';

import { ContactCard } from './contact-card';
import { MessagePreview } from './message-preview';

const skeleton = (
  <>
    <Skeleton height={16} />
    <Skeleton height={16} width="70%" />
    <Skeleton height={104} />
    <Skeleton height={104} />
  </>
);

function ContactCards({ home, items, maxCount }: ContactList & { home: Home }) {
  const { t } = useTranslation();
  const canSendTexts = useDeliveryChannelsQuery().data?.smsConfigured !== false;
  const isOwner = home.role === 'owner';

  return (
    <>
      <Text>
        {t(`contacts.intro.${home.escalationEnabled ? 'withEscalation' : 'withoutEscalation'}`)}
      </Text>
      {items.map((contact) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          canSendTexts={canSendTexts}
          onPress={isOwner ? () => router.push(`/contacts/${contact.id}`) : undefined}
        />
      ))}
      {isOwner ? (
        <Text variant="caption">{t('contacts.count', { count: items.length, maxCount })}</Text>
      ) : (
        <Note icon={Lock} text={t('contacts.ownerOnly')} />
      )}
    </>
  );
}

function AddContactButton({ items, maxCount }: ContactList) {
  const { t } = useTranslation();
  const isAtLimit = items.length >= maxCount;

  return (
    <>
      {isAtLimit && <Note icon={Info} text={t('errors.contactLimitReached')} />}
      <Button
        icon={Plus}
        label={t('contacts.add')}
        disabled={isAtLimit}
        onPress={() => router.push('/contacts/new')}
      />
    </>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const contactsQuery = useContactsQuery(home.id);
  const footer = home.role === 'owner' && contactsQuery.data && (
    <AddContactButton {...contactsQuery.data} />
  );

  return (
    <Screen title={t('contacts.title')} footer={footer} onRefresh={contactsQuery.refetch}>
      <QueryContent query={contactsQuery} skeleton={skeleton}>
        {(list) => (
          <>
            {list.items.length > 0 ? (
              <ContactCards home={home} {...list} />
            ) : (
              <EmptyState
                picture={<IconHalo icon={MessageSquareWarning} tone="info" />}
                title={t('contacts.empty.title')}
                message={t(`contacts.empty.${home.role}`)}
              />
            )}
            <MessagePreview homeId={home.id} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
