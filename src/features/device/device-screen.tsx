import { DeviceRoute } from '@/components/device/device-route';

import { CameraDetail } from './camera/camera-detail';
import { DetectorDetail } from './detector-detail';
import type { DeviceDetailProps } from './device-frame';
import { PairingDetail } from './pairing-detail';
import { useDeviceRemoval } from './use-device-removal';

function DeviceDetail(props: DeviceDetailProps) {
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
  // Held above `DeviceRoute`, which unmounts the detail as soon as the server answers 404.
  const removal = useDeviceRemoval();

  return <DeviceRoute>{(props) => <DeviceDetail {...props} removal={removal} />}</DeviceRoute>;
}
