import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './user-actions';

export const SERIAL = 'CQ7K2M9X4T1B';
export const WIFI_PASSWORD = ' correct horse 42 ';

export async function scanCode(text = `larum://pair?serial=${SERIAL}&model=coIaq`): Promise<void> {
  await fireEventAsync(await screen.findByTestId('qr-scanner'), 'scan', text);
}

export async function enterWifiPassword(): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Password'), WIFI_PASSWORD);
  await screen.findByDisplayValue('MapleStreet');
}

/** Completes the first three steps of Add Device for a plug-in alarm in the Nursery. */
export async function startPairing(): Promise<void> {
  await scanCode();
  await enterWifiPassword();
  await pressButton('Next');
  await userEvent.press(await screen.findByRole('radio', { name: 'Nursery' }));
  await pressButton('Connect');
}
