import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/design-system';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M18 54 60 18l42 36v42a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6z" stroke={colors.text} />
        <Path
          d="M44.5 52.5a22 22 0 0 0 0 31M75.5 52.5a22 22 0 0 1 0 31"
          stroke={tones.good.accent}
        />
      </G>
      <Circle cx={60} cy={68} r={7} fill={tones.good.accent} />
    </Svg>
  );
}
