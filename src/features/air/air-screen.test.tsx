import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { AirAnalysis, Chart } from '@/models';
import {
  activeSubscription,
  buildAirMonitor,
  buildHourlyPoints,
  buildMoldRisk,
} from '@dev/in-memory-api/air-builders';
import { buildDevice, buildReading, defaultHome } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { advanceTime, renderApp } from '@dev/testing/render-app';

const poorAir = {
  tvocPpb: 900,
  tvocBand: 'poor',
  airBand: 'poor',
  worstMeasure: 'tvocPpb',
} as const;
const airAnalysis: AirAnalysis = {
  measuredHourCount: 72,
  requiredHourCount: 24,
  moldRisk: buildMoldRisk({ dampestPeriod: 'night', trend: 'rising' }),
  thermalComfort: { comfortable: true, causes: [], tempC: 21.4, humidityPct: 46 },
};
const subscriber = { subscription: activeSubscription, airAnalysis };

function renderAirTab(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ route: '/air', devices: [buildAirMonitor('Bedroom')], ...options });
}

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

describe('for a free user', () => {
  it('shows the current values and requests nothing premium', async () => {
    const { api } = renderAirTab();

    expect(await screen.findByLabelText('TVOC, 142 ppb, Good')).toBeVisible();
    expect(await screen.findByText('With Larum Plus')).toBeVisible();
    expect(api.listRequests('GET /v1/devices/{deviceId}/air-analysis')).toEqual([]);
  });

  it('explains that the CO₂ estimate is not carbon monoxide', async () => {
    renderAirTab();

    await pressButton(/^CO₂ estimate/);

    expect(screen.getByText(/It is not carbon monoxide/)).toBeVisible();
  });

  it('replaces good air with a live carbon monoxide level from another room', async () => {
    const smokeAlarm = buildDevice('smokeCo');
    const { api } = renderAirTab({ devices: [buildAirMonitor('Bedroom'), smokeAlarm] });
    await screen.findByText('Good air');

    act(() => api.emitReading(buildReading({ deviceId: smokeAlarm.id, coPpm: 9, coBand: 'low' })));

    expect(await screen.findByText(/^9 ppm in the Kitchen/)).toBeVisible();
    expect(screen.queryByText('Good air')).toBeNull();
  });

  it('does not call air good until a resolved hazard is cleared', async () => {
    const smokeAlarm = buildDevice('smokeCo', {
      problems: [{ kind: 'awaitingClear', hazard: 'smoke' }],
    });
    renderAirTab({ devices: [buildAirMonitor('Bedroom'), smokeAlarm] });

    expect(await screen.findByText('Detected in the Kitchen')).toBeVisible();
  });

  it('exports the readings through the share sheet', async () => {
    const { services } = renderAirTab();

    await pressButton(/^Export readings/);

    expect(services.sharing.shareCsv).toHaveBeenCalledWith(
      expect.stringMatching(/^larum-readings/),
      expect.stringContaining('time_utc'),
    );
  });

  it('disables the export offline and says why', async () => {
    renderAirTab();
    await screen.findByText('Good air');

    act(() => setControls({ network: 'offline' }));

    expect(screen.getByRole('button', { name: /back online/ })).toBeDisabled();
  });
});

describe('with several rooms', () => {
  it('opens on the linked room', async () => {
    const office = buildAirMonitor('Office', poorAir);
    renderAirTab({
      route: `/air?deviceId=${office.id}`,
      devices: [buildAirMonitor('Bedroom'), office],
    });

    expect(await screen.findByText('Poor air')).toBeVisible();
  });

  it('leads from a good room to a poor one', async () => {
    const office = buildAirMonitor('Office', poorAir);
    renderAirTab({
      devices: [buildAirMonitor('Bedroom'), office],
      homeStatus: { worstAirDeviceId: office.id },
    });

    await pressButton('Poor air in the Office');

    expect(await screen.findByLabelText('TVOC, 900 ppb, Poor')).toBeVisible();
  });

  it('selects one of eight rooms from a list of their ratings', async () => {
    const goodRooms = Array.from({ length: 7 }, (_, index) => buildAirMonitor(`Room ${index}`));
    renderAirTab({ devices: [...goodRooms, buildAirMonitor('Office', poorAir)] });
    await pressButton(/Compare all 8 monitors/);

    await userEvent.press(screen.getByRole('radio', { name: /Poor air/ }));

    expect(await screen.findByLabelText('TVOC, 900 ppb, Poor')).toBeVisible();
  });
});

describe('for a subscriber', () => {
  it('opens the analysis of the mold risk', async () => {
    renderAirTab(subscriber);

    await pressButton(/^Mold risk, 38 of 100, Medium, Rising/);

    expect(screen.getByText('Mostly overnight')).toBeVisible();
  });

  it('shows the progress towards a first mold risk score', async () => {
    renderAirTab({ ...subscriber, airAnalysis: { measuredHourCount: 9, requiredHourCount: 24 } });

    expect(await screen.findByText('9 of 24 hours')).toBeVisible();
  });

  it('rates thermal comfort again after a live reading', async () => {
    const device = buildAirMonitor('Bedroom');
    const { api } = renderAirTab({ ...subscriber, devices: [device] });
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
    renderAirTab({
      ...subscriber,
      prepareApi: (api) => api.failRoute('GET /v1/devices/{deviceId}/air-analysis', 'internal'),
    });

    await screen.findByText('Couldn’t load mold risk and comfort');

    expect(screen.getByLabelText('TVOC, 142 ppb, Good')).toBeVisible();
  });

  it('locks the premium sections when the server refuses them', async () => {
    const { api } = renderAirTab(subscriber);
    await screen.findByText('Comfortable');
    api.records.subscription.active = false;
    api.failRoute('GET /v1/devices/{deviceId}/air-analysis', 'subscriptionRequired');

    await advanceTime(60_000);

    expect(await screen.findByText('With Larum Plus')).toBeVisible();
  });

  it('lets a screen reader step through the chart', async () => {
    const now = new Date();
    const weekChart: Chart = {
      from: subDays(now, 7).toISOString(),
      to: now.toISOString(),
      bucketSeconds: 3_600,
      series: [{ measure: 'tvocPpb', points: buildHourlyPoints([120, 702, 150], now) }],
    };
    renderAirTab({ ...subscriber, weekChart });
    const chart = await screen.findByRole('adjustable', { name: /^TVOC chart/ });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: /^120 ppb/ });
  });
});

describe('without an air monitor', () => {
  it('offers the subscription', async () => {
    const { getPathname } = renderAirTab({ devices: [buildDevice('smokeCo')] });

    await pressButton('Subscribe');

    expect(getPathname()).toBe('/subscription');
  });

  it('opens the shop from the sheet of a product', async () => {
    const { services } = renderAirTab({ devices: [] });
    await pressButton(/^Plug-in CO alarm/);

    await pressButton('See it in the shop');

    expect(services.phone.openUrl).toHaveBeenCalledWith(services.appInfo.shopUrl);
  });

  it('does not offer a member to add the product', async () => {
    renderAirTab({ devices: [], homes: [{ ...defaultHome, role: 'member' }] });

    await pressButton(/^Plug-in CO alarm/);

    expect(screen.getByText('The home’s owner adds new devices.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /add it/ })).toBeNull();
  });
});
