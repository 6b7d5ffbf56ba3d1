import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/application/api/use-api';
import { queryKeys } from '@/application/queries/query-keys';
import {
  Banner,
  colors,
  radii,
  Section,
  SegmentedControl,
  Skeleton,
  spacing,
  Text,
} from '@/design-system';
import { hazardValues, type Hazard } from '@/models';

const BUBBLE_WIDTH = '88%';

function MessageBubble({ homeId, hazard }: { homeId: string; hazard: Hazard }) {
  const { t } = useTranslation();
  const api = useApi();
  const { data, isError, refetch } = useQuery({
    staleTime: 0,
    queryKey: [...queryKeys.home(homeId), 'contactMessage', hazard],
    queryFn: () =>
      api.sendRequest('GET /v1/homes/{homeId}/contact-message', {
        path: { homeId },
        query: { hazard },
      }),
  });

  if (data) {
    return (
      <View accessible aria-live="polite" style={styles.bubble}>
        <Text color={colors.text}>{data.body}</Text>
      </View>
    );
  }
  if (!isError) return <Skeleton height={120} width={BUBBLE_WIDTH} />;

  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      title={t('contacts.preview.failed')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

/** The server's own wording of the message that a contact would get for each hazard. */
export function MessagePreview({ homeId }: { homeId: string }) {
  const { t } = useTranslation();
  const [hazard, setHazard] = useState<Hazard>('smoke');
  const options = hazardValues.map((value) => ({
    value,
    label: t(`contacts.hazards.${value}`),
    spokenLabel: t(`common.hazards.${value}`),
  }));

  return (
    <Section level="group" title={t('contacts.preview.title')}>
      <SegmentedControl options={options} selectedValue={hazard} onSelect={setHazard} />
      <MessageBubble homeId={homeId} hazard={hazard} />
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: BUBBLE_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: spacing.lg,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
