import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

import { TabBar, tabs } from './tab-bar';

export function TabsLayout() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.layout, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {/* The tab bar clears the home bar, so the screens above it need no bottom inset. */}
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
          {tabs.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
