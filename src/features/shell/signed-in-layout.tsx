import { Stack } from 'expo-router';

import { useStackOptions } from './use-stack-options';

export function SignedInLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(home)" />
    </Stack>
  );
}
