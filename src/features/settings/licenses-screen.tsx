import { t } from 'i18next';
import { useState } from 'react';

import { Screen } from '@/components/screen';
import notices from '@/content/licenses.json';
import { List, ListRow, Sheet, Text } from '@/design-system';

type LicenseNotice = (typeof notices)[number];

function getNoticeTitle({ names: [name = '', ...otherNames] }: LicenseNotice): string {
  const count = otherNames.length;
  return count === 0 ? name : t('settings.licenses.morePackages', { name, count });
}

function LicenseRow({ notice }: { notice: LicenseNotice }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={getNoticeTitle(notice)}
        subtitle={notice.license}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={notice.license}
        closeLabel={t('common.close')}
        onClose={() => setIsOpen(false)}
      >
        <Text variant="label">{notice.names.join(', ')}</Text>
        <Text variant="caption" selectable>
          {notice.text}
        </Text>
      </Sheet>
    </>
  );
}

export function LicensesScreen() {
  return (
    <Screen title={t('settings.licenses.title')}>
      <Text>{t('settings.licenses.intro')}</Text>
      <List isInset={false}>
        {notices.map((notice) => (
          <LicenseRow key={notice.names[0]} notice={notice} />
        ))}
      </List>
    </Screen>
  );
}
