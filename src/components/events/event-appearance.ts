import BatteryLow from 'lucide-react-native/icons/battery-low';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Unplug from 'lucide-react-native/icons/unplug';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent, Tone } from '@/design-system';
import type { EventType } from '@/models';

import { CoIcon } from '../illustrations/co-icon';

export interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const eventAppearances: Record<EventType, Appearance> = {
  smoke: { icon: Flame, tone: 'danger' },
  co: { icon: CoIcon, tone: 'danger' },
  leak: { icon: Droplets, tone: 'info' },
  freeze: { icon: Snowflake, tone: 'info' },
  coElevated: { icon: CoIcon, tone: 'warning' },
  iaqPoor: { icon: Wind, tone: 'warning' },
  test: { icon: ShieldCheck, tone: 'good' },
  replace: { icon: CalendarClock, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'neutral' },
  lowBattery: { icon: BatteryLow, tone: 'warning' },
  fault: { icon: Wrench, tone: 'warning' },
  powerLost: { icon: Unplug, tone: 'warning' },
  camMotion: { icon: Video, tone: 'neutral' },
};
