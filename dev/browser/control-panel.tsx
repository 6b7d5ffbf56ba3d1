import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, LinkButton, radii, sizes, spacing, Text, tones } from '@/design-system';

import { setControls, useControls, type StandInControls } from '../stand-ins/controls';

const PANEL_WIDTH = 300;
const permissionValues = ['granted', 'undetermined', 'denied'];

const rows: { name: keyof StandInControls; label: string; values: (string | boolean)[] }[] = [
  { name: 'network', label: 'Network', values: ['online', 'offline'] },
  { name: 'location', label: 'Location', values: ['home', 'away', 'edge', 'unavailable'] },
  { name: 'locationPermission', label: 'Location permission', values: permissionValues },
  { name: 'backgroundLocationPermission', label: 'Background location', values: permissionValues },
  { name: 'notificationPermission', label: 'Notifications', values: permissionValues },
  { name: 'bypassesDoNotDisturb', label: 'Sounds through Do Not Disturb', values: [true, false] },
  { name: 'cameraPermission', label: 'Camera permission', values: permissionValues },
  {
    name: 'permissionAnswer',
    label: 'Answer to a permission prompt',
    values: ['granted', 'denied'],
  },
  { name: 'store', label: 'Store', values: ['available', 'cancelled', 'refused', 'unreachable'] },
];

/** The stand-in controls, shown beside the app when the window has room for them. */
export function ControlPanel({ simulatorUrl }: { simulatorUrl: string }) {
  const controls = useControls();
  const { width } = useWindowDimensions();
  if (width < sizes.contentMaxWidth + 2 * PANEL_WIDTH) return null;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Stand-in controls</Text>
      <LinkButton label="Open the device simulator" onPress={() => window.open(simulatorUrl)} />
      {rows.map(({ name, label, values }) => (
        <View key={name} role="radiogroup" aria-label={label} style={styles.row}>
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
          {values.map((value) => (
            <Pressable
              key={String(value)}
              role="radio"
              aria-checked={controls[name] === value}
              onPress={() => setControls({ [name]: value })}
              style={[styles.option, controls[name] === value && styles.selectedOption]}
            >
              <Text variant="caption">{String(value)}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  label: { width: '100%' },
  option: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.barBorder,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: tones.info.accent, backgroundColor: tones.info.tint },
});
