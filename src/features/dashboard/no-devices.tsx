import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Button, EmptyState } from '@/design-system';
import type { Role } from '@/models';

export function NoDevices({ role }: { role: Role }) {
  const { t } = useTranslation();

  const lineup = (
    <View style={styles.lineup}>
      <DeviceIllustration model="coIaq" size={88} tone="info" />
      <DeviceIllustration model="smokeCo" size={132} tone="info" />
      <DeviceIllustration model="leakFreeze" size={84} tone="info" />
    </View>
  );

  return (
    <EmptyState
      picture={lineup}
      title={t('dashboard.empty.title')}
      message={t(`dashboard.empty.${role}`)}
    >
      {role === 'owner' && (
        <Button
          icon={Plus}
          label={t('dashboard.addDevice')}
          onPress={() => router.push('/add-device')}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  lineup: { flexDirection: 'row', alignItems: 'flex-end' },
});
