import type { ComponentProps } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { IconComponent } from '@/design-system';

export function CoIcon({ size, color, strokeWidth }: ComponentProps<IconComponent>) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round">
        <Path d="M10 8.9A4 4 0 0 0 2.3 10.5v3A4 4 0 0 0 10 15.1" />
        <Rect x={13.7} y={6.5} width={8} height={11} rx={4} />
      </G>
    </Svg>
  );
}
