import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';

import { tones, useSvgId, type Tone } from '@/design-system';
import type { DeviceModel } from '@/models';

import { deviceShapes } from './device-shapes';

interface DeviceIllustrationProps {
  model: DeviceModel;
  size: number;
  /** Colours the device's status light. */
  tone: Tone;
}

export function DeviceIllustration({ model, size, tone }: DeviceIllustrationProps) {
  const casingId = useSvgId();
  const faceId = useSvgId();
  const Shape = deviceShapes[model];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <LinearGradient id={casingId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor="#FFFFFF" />
            <Stop offset="1" stopColor="#C3CAD3" />
          </LinearGradient>
          <LinearGradient id={faceId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor="#DDE2E8" />
            <Stop offset="1" stopColor="#FAFBFC" />
          </LinearGradient>
        </Defs>
        <Shape casing={`url(#${casingId})`} face={`url(#${faceId})`} light={tones[tone].accent} />
      </Svg>
    </View>
  );
}
