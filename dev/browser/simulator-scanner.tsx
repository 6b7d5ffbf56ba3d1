import { useQuery } from '@tanstack/react-query';
import { create } from 'axios';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { QrScannerProps } from '@/application/services/camera';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { colors, spacing, Text } from '@/design-system';
import { deviceModelValues, type DeviceIdentity } from '@/models';

interface UnpairedDevices {
  items: (DeviceIdentity & { qrText: string })[];
}

/** A viewfinder that shows the simulator's unpaired devices. Tapping one scans its QR code. */
export function createSimulatorScanner(simulatorUrl: string) {
  const client = create({ baseURL: simulatorUrl });

  return function SimulatorScanner({ isTorchOn, onScan }: QrScannerProps) {
    const { data: devices = [] } = useQuery({
      queryKey: ['simulatorUnpairedDevices'],
      queryFn: async () => (await client.get<UnpairedDevices>('/api/unpaired')).data.items,
      gcTime: 0,
    });
    const firstOfEachModel = deviceModelValues.flatMap(
      (model) => devices.find((device) => device.model === model) ?? [],
    );

    useEffect(() => {
      window.larumDev.scanQrCode = onScan;
      return () => {
        window.larumDev.scanQrCode = undefined;
      };
    }, [onScan]);

    return (
      <View style={[StyleSheet.absoluteFill, styles.viewfinder, isTorchOn && styles.lit]}>
        <Text variant="caption">Simulator: tap a device to scan it</Text>
        <View style={styles.devices}>
          {firstOfEachModel.map(({ model, qrText }) => (
            <Pressable
              key={model}
              role="button"
              aria-label={`Scan ${model}`}
              onPress={() => onScan(qrText)}
            >
              <DeviceIllustration model={model} size={48} tone="info" />
            </Pressable>
          ))}
        </View>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', paddingTop: spacing.sm, backgroundColor: colors.raised },
  devices: { flexDirection: 'row', gap: spacing.xs },
  lit: { backgroundColor: colors.barBorder },
});
