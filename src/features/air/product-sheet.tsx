import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Plug from 'lucide-react-native/icons/plug';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentHome } from '@/application/home/current-home';
import { useServices } from '@/application/services';
import { eventAppearances } from '@/components/events/event-appearance';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Button, FieldError, List, ListRow, Note, Sheet, spacing, Text } from '@/design-system';

const products = {
  coIaq: { hazards: ['co'], placementIcon: Plug },
  smokeCoIaq: { hazards: ['smoke', 'co'], placementIcon: Wrench },
} as const;

export type AirModel = keyof typeof products;

interface ProductSheetProps {
  model: AirModel;
  isOpen: boolean;
  onClose: () => void;
}

function ShopButton({ shopUrl }: { shopUrl: string }) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { mutate: openShop, isError } = useMutation({ mutationFn: () => phone.openUrl(shopUrl) });

  return (
    <>
      {/* A sheet covers toasts. */}
      {isError && <FieldError message={t('air.showcase.shopFailed')} />}
      <Button icon={ExternalLink} label={t('air.showcase.openShop')} onPress={openShop} />
    </>
  );
}

export function ProductSheet({ model, isOpen, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  const { shopUrl } = useServices().appInfo;
  const isOwner = useCurrentHome().role === 'owner';
  const { hazards, placementIcon } = products[model];
  const { summary, placement } = t(`air.showcase.products.${model}`, { returnObjects: true });

  function addDevice() {
    onClose();
    router.push('/add-device');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`common.models.${model}`)}
      closeLabel={t('common.close')}
    >
      <View style={styles.introduction}>
        <DeviceIllustration model={model} size={128} tone="info" />
        <Text align="center">{summary}</Text>
      </View>
      <List>
        {hazards.map((hazard) => (
          <ListRow
            key={hazard}
            icon={eventAppearances[hazard].icon}
            title={t(`common.hazards.${hazard}`)}
            subtitle={t('air.showcase.hazard')}
          />
        ))}
        <ListRow icon={Wind} {...t('air.showcase.airQuality', { returnObjects: true })} />
        <ListRow icon={Thermometer} {...t('air.showcase.climate', { returnObjects: true })} />
        <ListRow icon={placementIcon} {...placement} />
      </List>
      {shopUrl !== undefined && <ShopButton shopUrl={shopUrl} />}
      {isOwner ? (
        <Button variant="secondary" label={t('air.showcase.addDevice')} onPress={addDevice} />
      ) : (
        <Note icon={Info} text={t('air.showcase.ownerAdds')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md },
});
