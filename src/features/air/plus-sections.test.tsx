import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { AirAnalysis, Chart } from '@/models';
import {
  activeSubscription,
  buildAirMonitor,
  buildHourlyPoints,
  buildMoldRisk,
} from '@dev/in-memory-api/air-builders';
import { buildDevice, buildReading } from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';

const airAnalysis: AirAnalysis = {
  measuredHourCount: 72,
  requiredHourCount: 24,
  moldRisk: buildMoldRisk({ dampestPeriod: 'night', trend: 'rising' }),
  thermalComfort: { comfortable: true, causes: [], tempC: 21.4, humidityPct: 46 },
};
const subscriber = {
  route: '/air',
  subscription: activeSubscription,
  devices: [buildAirMonitor('Bedroom')],
  airAnalysis,
};

it('opens the analysis of the mold risk', async () => {
  renderApp(subscriber);

  await userEvent.press(await screen.findByLabelText(/^Mold risk, 38 of 100, Medium, Rising/));

  expect(screen.getByText('Mostly overnight')).toBeVisible();
});

it('shows the progress towards a first mold risk score', async () => {
  renderApp({ ...subscriber, airAnalysis: { measuredHourCount: 9, requiredHourCount: 24 } });

  expect(await screen.findByText('9 of 24 hours')).toBeVisible();
});

it('rates thermal comfort again after a live reading', async () => {
  const device = buildAirMonitor('Bedroom');
  const { api } = renderApp({ ...subscriber, devices: [device] });
  await screen.findByText('Comfortable');
  api.records.airAnalysis.thermalComfort = {
    comfortable: false,
    causes: ['tooWarm'],
    tempC: 28,
    humidityPct: 46,
  };

  act(() => api.emitReading(buildReading({ deviceId: device.id, tempC: 28 })));

  expect(await screen.findByText('Too warm')).toBeVisible();
});

it('keeps the current values when the analysis fails', async () => {
  renderApp({
    ...subscriber,
    prepareApi: (api) => api.failRoute('GET /v1/devices/{deviceId}/air-analysis', 'internal'),
  });

  await screen.findByText('Couldn’t load mold risk and comfort');

  expect(screen.getByLabelText('TVOC, 142 ppb, Good')).toBeVisible();
});

it('locks the premium sections when the server refuses them', async () => {
  const { api } = renderApp(subscriber);
  await screen.findByText('Comfortable');
  api.records.subscription.active = false;
  api.failRoute('GET /v1/devices/{deviceId}/air-analysis', 'subscriptionRequired');

  await advanceTime(60_000);

  expect(await screen.findByText('With Larum Plus')).toBeVisible();
});

it('opens the chart on carbon monoxide while that is elevated', async () => {
  renderApp({
    ...subscriber,
    devices: [buildDevice('coIaq', { problems: [{ kind: 'coElevated' }] })],
  });

  expect(await screen.findByRole('tab', { name: 'Carbon monoxide' })).toBeSelected();
});

it('lets a screen reader step through the chart', async () => {
  const now = new Date();
  const weekChart: Chart = {
    from: subDays(now, 7).toISOString(),
    to: now.toISOString(),
    bucketSeconds: 3_600,
    series: [{ measure: 'tvocPpb', points: buildHourlyPoints([120, 702, 150], now) }],
  };
  renderApp({ ...subscriber, weekChart });
  const chart = await screen.findByRole('adjustable', { name: /^TVOC chart/ });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /^120 ppb/ });
});
