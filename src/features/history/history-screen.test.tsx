import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildAlarm, buildDevice, buildEvent, defaultUser } from '@dev/in-memory-api/builders';
import { renderApp } from '@dev/testing/render-app';

const route = '/history';
const smokeAlarm = buildDevice('smokeCo');
const leakDetector = buildDevice('leakFreeze');
const devices = [smokeAlarm, leakDetector];
const fault = buildEvent(smokeAlarm, { type: 'fault' });
const lowBattery = buildEvent(leakDetector, {
  type: 'lowBattery',
  startedAt: subDays(new Date(), 1).toISOString(),
});
const events = [fault, lowBattery];

async function chooseFilter(buttonName: string, optionName: RegExp) {
  await screen.findByText('Battery low');
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

function buildFaults(eventCount: number) {
  return Array.from({ length: eventCount }, () => buildEvent(smokeAlarm, { type: 'fault' }));
}

describe('History', () => {
  it('shows the empty state', async () => {
    renderApp({ route });

    expect(await screen.findByText('No alerts recorded')).toBeVisible();
  });

  it('groups Events by day', async () => {
    renderApp({ route, devices, events });

    await screen.findByText('Battery low');

    expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
  });

  it('filters by device', async () => {
    renderApp({ route, devices, events });

    await chooseFilter('Device: All devices', /Basement/);

    expect(await screen.findByText('Battery low')).toBeVisible();
    expect(screen.queryByText('Device fault')).toBeNull();
  });

  it('filters by type', async () => {
    renderApp({ route, devices, events });

    await chooseFilter('Type: All types', /Device fault/);

    expect(await screen.findByText('Kitchen · ongoing')).toBeVisible();
    expect(screen.queryByText('Basement · ongoing')).toBeNull();
  });

  it('clears a filter that matches nothing', async () => {
    renderApp({ route: '/history?type=freeze', devices, events });

    await userEvent.press(await screen.findByRole('button', { name: 'Show all alerts' }));

    expect(await screen.findByText('Battery low')).toBeVisible();
  });

  it('adds an Event that arrives over the socket', async () => {
    const { api } = renderApp({ route, devices });
    await screen.findByText('No alerts recorded');

    act(() => api.emitEvent(fault));

    expect(await screen.findByText('Device fault')).toBeVisible();
  });

  it('requests the next page with the cursor', async () => {
    const { api } = renderApp({ route, devices, events: buildFaults(60) });

    await userEvent.press(await screen.findByRole('button', { name: 'Load older alerts' }));

    expect(api.listRequests('GET /v1/homes/{homeId}/events').at(-1)?.query?.cursor).toBe('50');
  });

  it('mounts only a window of 5,000 rows', async () => {
    const items = buildFaults(5_000);
    renderApp({
      route,
      prepareApi: (api) => api.setHandler('GET /v1/homes/{homeId}/events', () => ({ items })),
    });

    const rows = await screen.findAllByText('Device fault');

    expect(rows.length).toBeLessThan(50);
  });

  it('hands the CSV export to the share sheet', async () => {
    const { services } = renderApp({ route, devices, events });

    await userEvent.press(await screen.findByRole('button', { name: 'Export alert history' }));

    await waitFor(() =>
      expect(services.sharing.shareCsv).toHaveBeenCalledWith(
        expect.stringMatching(/^larum-alerts-.*\.csv$/),
        'type\nfault\nlowBattery',
      ),
    );
  });
});

describe('Alert detail', () => {
  const startedAt = '2027-01-03T21:40:00Z';
  const alarm = buildAlarm(smokeAlarm, 'smoke', {
    phase: 'cleared',
    startedAt,
    endedAt: '2027-01-03T21:44:00Z',
  });
  const options = {
    route: `/alerts/${alarm.id}`,
    events: [alarm],
    timelines: {
      [alarm.id]: [
        { kind: 'silenced' as const, at: startedAt, userId: defaultUser.id, name: 'Alex' },
      ],
    },
  };

  it('shows how long the alarm lasted', async () => {
    renderApp(options);

    expect(await screen.findByText('Ended after 4 min')).toBeVisible();
  });

  it('shares the timeline as text that names the user', async () => {
    const { services } = renderApp(options);
    await screen.findByText('You silenced it');

    await userEvent.press(screen.getByRole('button', { name: 'Share this alert' }));

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Alex silenced it'),
    );
  });

  it('explains an Event that no longer exists', async () => {
    renderApp({ route: '/alerts/unknown' });

    expect(await screen.findByText(/no longer there/)).toBeVisible();
  });
});
