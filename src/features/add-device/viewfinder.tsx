import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '@/application/services';
import type { QrScannerProps } from '@/application/services/camera';
import {
  colors,
  Icon,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  tones,
  useStackedLayout,
} from '@/design-system';

const TARGET_SIZE = 216;
const COMPACT_TARGET_SIZE = 132;
const CORNERS_PATH =
  'M2 42V8a6 6 0 0 1 6-6h34M158 2h34a6 6 0 0 1 6 6v34M198 158v34a6 6 0 0 1-6 6h-34M42 198H8a6 6 0 0 1-6-6v-34';

interface ViewfinderProps extends Omit<QrScannerProps, 'isTorchOn'> {
  hasCameraAccess: boolean;
  isChecking: boolean;
}

export function Viewfinder({ hasCameraAccess, isChecking, ...scannerProps }: ViewfinderProps) {
  const { t } = useTranslation();
  const { QrScanner } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera is released while another screen, such as an alarm, covers this one.
  const isScanning = useIsFocused() && hasCameraAccess;
  const size = useStackedLayout() ? COMPACT_TARGET_SIZE : TARGET_SIZE;

  return (
    <View style={styles.viewfinder}>
      {isScanning && <QrScanner {...scannerProps} isTorchOn={isTorchOn} />}
      <View style={[styles.target, { width: size, height: size }]}>
        <Svg
          aria-hidden
          width={size}
          height={size}
          viewBox="0 0 200 200"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={tones.info.accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
        {isChecking ? (
          <View accessible aria-live="polite" style={styles.status}>
            <ActivityIndicator aria-hidden color={colors.text} />
            <Text variant="label" align="center">
              {t('addDevice.scan.checking')}
            </Text>
          </View>
        ) : (
          <Icon icon={QrCode} size={size * 0.7} color={colors.onColorFaint} />
        )}
      </View>
      {isScanning && (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            label={t(isTorchOn ? 'addDevice.scan.torchOff' : 'addDevice.scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.raised,
  },
  target: {
    // Leaves room for the torch button.
    marginVertical: sizes.touchTarget + spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  status: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.scrim,
  },
  torch: {
    position: 'absolute',
    bottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
