import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { Banner } from '@/design-system';

interface InlineFailureProps {
  title: string;
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** The failure of one section's query, on a screen whose other content is still useful. */
export function InlineFailure({ title, query }: InlineFailureProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      title={title}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
