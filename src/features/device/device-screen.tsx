import { DeviceRoute, type RoutedDevice } from '@/components/device-route';

import { CameraDetail } from './camera/camera-detail';
import { DetectorDetail } from './detector-detail';
import { PairingDetail } from './pairing-detail';

function renderDetail(props: RoutedDevice) {
  switch (props.device.state) {
    case 'pairing':
      return <PairingDetail {...props} />;
    case 'retired':
      return <CameraDetail {...props} />;
    default:
      return <DetectorDetail {...props} />;
  }
}

export function DeviceScreen() {
  return <DeviceRoute>{renderDetail}</DeviceRoute>;
}
