import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAirMonitor } from '@dev/in-memory-api/air-builders';
import { buildDevice, buildReading, defaultHome } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const poorAir = {
  tvocPpb: 900,
  tvocBand: 'poor',
  airBand: 'poor',
  worstMeasure: 'tvocPpb',
} as const;

function renderAirTab(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ route: '/air', devices: [buildAirMonitor('Bedroom')], ...options });
}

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

  it('does not call air good until a carbon monoxide warning has ended', async () => {
    const smokeAlarm = buildDevice('smokeCo', { problems: [{ kind: 'coElevated' }] });
    renderAirTab({ devices: [buildAirMonitor('Bedroom'), smokeAlarm] });

    expect(await screen.findByText('Not all clear')).toBeVisible();
  });

  it('does not call the air of a faulty monitor good', async () => {
    renderAirTab({ devices: [{ ...buildAirMonitor('Bedroom'), problems: [{ kind: 'fault' }] }] });

    expect(await screen.findByText('Can’t be sure')).toBeVisible();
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
    expect(screen.queryByRole('button', { name: 'I already have one' })).toBeNull();
  });
});
