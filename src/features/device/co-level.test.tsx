import { act, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { buildDevice, buildReading } from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';

const device = buildDevice('coIaq');
const smokeAlarm = buildDevice('smokeCo');

async function renderPlugInAlarm() {
  const { api } = renderApp({ route: `/devices/${device.id}`, devices: [device, smokeAlarm] });
  await screen.findByText('Waiting for a carbon monoxide reading');
  await advanceTime(1_000);
  return api;
}

it('updates the carbon monoxide level from a live reading', async () => {
  const api = await renderPlugInAlarm();

  act(() => api.emitReading(buildReading({ deviceId: device.id, coPpm: 45, coBand: 'elevated' })));

  expect(await screen.findByText('45')).toBeVisible();
});

it('warns about a high peak as soon as the level is back at 0 ppm', async () => {
  const api = await renderPlugInAlarm();
  const coPeak = { coPpm: 180, band: 'high', at: subMinutes(new Date(), 5).toISOString() } as const;
  api.setHandler('GET /v1/devices/{deviceId}/air-summary', () => ({ coPeak }));

  act(() => api.emitReading(buildReading({ deviceId: device.id })));

  expect(await screen.findByText(/^Carbon monoxide reached 180 ppm/)).toBeVisible();
});

it('shows the carbon monoxide that another device measures', async () => {
  const api = await renderPlugInAlarm();

  act(() => api.emitReading(buildReading({ deviceId: smokeAlarm.id, coPpm: 9, coBand: 'low' })));

  expect(await screen.findByText(/^9 ppm in the Kitchen/)).toBeVisible();
});
