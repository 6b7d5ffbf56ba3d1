import type { BottomTabBarProps } from 'expo-router/js-tabs';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useOpenAlarms } from '@/application/alarm/use-open-alarms';
import {
  colors,
  contentColumnStyle,
  Icon,
  pressedStyle,
  radii,
  sizes,
  spacing,
  Text,
  tones,
} from '@/design-system';
import { isHazard } from '@/models/hazard';

export const tabs = [
  { name: 'index', icon: House },
  { name: 'air', icon: Wind },
  { name: 'history', icon: History },
  { name: 'settings', icon: Settings },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const selectedName = state.routes[state.index]?.name;
  const hasOpenHazard = useOpenAlarms().some(({ type }) => isHazard(type));

  return (
    <View style={styles.margin}>
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          // Only the Dashboard shows an open alarm, so its tab points there from the others.
          const showsAlarm = name === 'index' && hasOpenHazard && !isSelected;
          const defaultColor = isSelected ? colors.text : colors.textCaption;
          const color = showsAlarm ? tones.danger.accent : defaultColor;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Icon icon={showsAlarm ? Siren : icon} color={color} />
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(`common.tabs.${showsAlarm ? 'alarm' : name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { ...contentColumnStyle, paddingHorizontal: spacing.md },
  bar: {
    flexDirection: 'row',
    minHeight: sizes.tabBar,
    borderWidth: 1,
    borderColor: colors.barBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  indicator: { width: spacing.xl, height: sizes.accentRule, marginBottom: 6 },
  selectedIndicator: { backgroundColor: tones.info.accent },
  label: { marginTop: 2, fontSize: 12 },
});
