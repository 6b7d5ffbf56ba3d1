import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, QrScannerProps } from '@/application/services/camera';

import { convertPermission } from './permission-status';

function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => convertPermission(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await CameraPermissions.requestCameraPermissionsAsync()),
  QrScanner,
};
