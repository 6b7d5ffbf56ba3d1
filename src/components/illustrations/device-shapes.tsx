import type { ComponentType } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '@/design-system';
import type { DeviceModel } from '@/models';

/** The paints of a device drawn in a 120 by 120 view box. */
interface Paints {
  casing: string;
  face: string;
  light: string;
}

const VENT_COLOR = '#7C8692';
const GLASS_COLOR = '#14171A';
const PROBE_COLOR = '#C9A659';

function SmokeAlarm({ casing, face, light }: Paints) {
  return (
    <G fill="none">
      <Circle cx={60} cy={60} r={50} fill={casing} />
      <Circle
        cx={60}
        cy={60}
        r={41}
        stroke={VENT_COLOR}
        strokeWidth={6}
        strokeDasharray="2 5.156"
      />
      <Circle cx={60} cy={60} r={33} fill={face} />
      <Circle cx={60} cy={60} r={16} stroke={light} strokeOpacity={0.3} strokeWidth={8} />
      <Circle cx={60} cy={60} r={16} fill={casing} stroke={light} strokeWidth={3} />
    </G>
  );
}

function SmokeAndAirAlarm(paints: Paints) {
  return (
    <>
      <SmokeAlarm {...paints} />
      <G fill="none" stroke={VENT_COLOR} strokeWidth={2} strokeLinecap="round">
        <Circle cx={60} cy={60} r={26.5} strokeDasharray="0.01 6.928" />
      </G>
    </>
  );
}

function PlugInAlarm({ casing, face, light }: Paints) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect x={24} y={8} width={72} height={104} rx={17} fill={casing} />
      <Rect x={33} y={19} width={54} height={34} rx={8} fill={GLASS_COLOR} />
      <Path d="M41 38h8l4-9 6 15 5-10 3 4h12" stroke={light} strokeWidth={2.6} />
      <Circle cx={60} cy={73} r={11} fill={face} stroke={light} strokeWidth={2.6} />
      <Path d="M42 95h36M47 101h26" stroke={VENT_COLOR} strokeWidth={2.2} />
    </G>
  );
}

function LeakDetector({ casing, face, light }: Paints) {
  return (
    <>
      <Rect x={38} y={94} width={9} height={10} rx={3} fill={PROBE_COLOR} />
      <Rect x={73} y={94} width={9} height={10} rx={3} fill={PROBE_COLOR} />
      <Rect x={17} y={16} width={86} height={82} rx={30} fill={casing} />
      <Circle cx={60} cy={57} r={28} fill={face} />
      <G fill={light} fillOpacity={0.35} stroke={light} strokeWidth={3} strokeLinejoin="round">
        <Path d="M60 40c7 8 12 14 12 21a12 12 0 0 1-24 0c0-7 5-13 12-21z" />
      </G>
    </>
  );
}

function SecurityCamera({ casing, light }: Paints) {
  return (
    <>
      <Rect x={55} y={86} width={10} height={16} fill="#9AA3AE" />
      <Rect x={36} y={100} width={48} height={9} rx={4.5} fill={casing} />
      <Rect x={28} y={10} width={64} height={80} rx={24} fill={casing} />
      <Rect x={36} y={18} width={48} height={64} rx={18} fill={GLASS_COLOR} />
      <Circle cx={60} cy={43} r={15} fill={colors.raised} stroke="#4A535E" strokeWidth={2} />
      <Circle cx={60} cy={43} r={7} fill={tones.info.tint} />
      <Circle cx={57} cy={40} r={2} fill={tones.info.accent} />
      <Circle cx={60} cy={70} r={3} fill={light} />
    </>
  );
}

export const deviceShapes: Record<DeviceModel, ComponentType<Paints>> = {
  smokeCo: SmokeAlarm,
  smokeCoIaq: SmokeAndAirAlarm,
  coIaq: PlugInAlarm,
  leakFreeze: LeakDetector,
  camera: SecurityCamera,
};
