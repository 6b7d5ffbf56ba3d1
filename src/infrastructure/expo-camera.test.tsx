import { fireEvent, render, screen } from '@testing-library/react-native';

import { expoCamera } from './expo-camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: false }),
  },
}));

const props = { isTorchOn: true, onScan: jest.fn(), onError: jest.fn() };

it('reports a permission that can still be requested as undetermined', async () => {
  expect(await expoCamera.getPermission()).toBe('undetermined');
});

it('reports a final refusal as denied', async () => {
  expect(await expoCamera.requestPermission()).toBe('denied');
});

it('passes on the text of a scanned code', () => {
  render(<expoCamera.QrScanner {...props} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'larum://pair' });

  expect(props.onScan).toHaveBeenCalledWith('larum://pair');
});

it('reports a preview that cannot start', () => {
  render(<expoCamera.QrScanner {...props} />);

  fireEvent(screen.root, 'mountError', { message: 'no camera' });

  expect(props.onError).toHaveBeenCalled();
});
