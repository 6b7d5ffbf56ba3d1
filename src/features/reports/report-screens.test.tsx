import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { activeSubscription as subscription, buildReport } from '@dev/in-memory-api/air-builders';
import { renderApp } from '@dev/testing/render-app';

const report = buildReport({ weekStart: '2025-12-01' });
const reportRoute = `/reports/${report.weekStart}`;

it.each(['/reports', reportRoute])('locks %s for a free user', async (route) => {
  renderApp({ route, reports: [report] });

  expect(await screen.findByRole('button', { name: 'See plan' })).toBeVisible();
  expect(screen.queryByText(/Dec 1/)).toBeNull();
});

it('says when the first report arrives', async () => {
  renderApp({ route: '/reports', subscription });

  expect(await screen.findByText('No reports yet')).toBeVisible();
});

it('opens a report from the list', async () => {
  renderApp({ route: '/reports', subscription, reports: [report] });

  await userEvent.press(await screen.findByRole('button', { name: /Dec 1–7/ }));

  expect(await screen.findByText('A good week')).toBeVisible();
});

it('loads older reports at the end of the list', async () => {
  renderApp({
    route: '/reports',
    subscription,
    prepareApi: (api) =>
      api.setHandler('GET /v1/homes/{homeId}/reports', ({ query }) =>
        query?.cursor
          ? { items: [buildReport({ weekStart: '2025-11-24' })] }
          : { items: [report], nextCursor: 'older' },
      ),
  });

  fireEvent(await screen.findByText(/Dec 1–7/), 'endReached');

  expect(await screen.findByText(/Nov 24–30/)).toBeVisible();
});

it('shows a day without readings as missing, not as 0%', async () => {
  renderApp({
    route: reportRoute,
    subscription,
    reports: [{ ...report, days: [{ date: report.weekStart }] }],
  });

  expect(await screen.findByLabelText('Monday: No data')).toBeVisible();
});

it('shares a report as text', async () => {
  const { services } = renderApp({ route: reportRoute, subscription, reports: [report] });

  await userEvent.press(await screen.findByRole('button', { name: 'Share report' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Larum air report for Maple Street, Dec 1.+TVOC: average 168 ppb/s),
  );
});
