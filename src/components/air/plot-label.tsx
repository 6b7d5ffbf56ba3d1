import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { colors, typography } from '@/design-system';

interface PlotLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  anchor?: TextAnchor;
  color?: string;
}

/** Text inside an SVG plot. */
export function PlotLabel({
  x,
  y,
  text,
  anchor = 'start',
  color = colors.textCaption,
}: PlotLabelProps) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color}
      fontFamily={typography.caption.fontFamily}
      fontSize={12}
    >
      {text}
    </SvgText>
  );
}
