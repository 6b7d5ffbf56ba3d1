import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { defaultHome } from '@dev/in-memory-api/builders';
import { setControls } from '@dev/stand-ins/controls';
import { sampleHomeCoordinates, standInLocation } from '@dev/stand-ins/location';
import { changeAppState } from '@dev/testing/change-app-state';
import { advanceTime, renderApp } from '@dev/testing/render-app';

const REPORT_ROUTE = 'PUT /v1/homes/{homeId}/presence';

async function waitForReport({ api }: ReturnType<typeof renderApp>, expectedBody: object) {
  await waitFor(() =>
    expect(api.listRequests(REPORT_ROUTE).at(-1)?.body).toMatchObject(expectedBody),
  );
}

it('reports only the verdict, for every home', async () => {
  const cabin = { ...defaultHome, id: 'home-cabin', lat: 44 };

  const { api } = renderApp({ homes: [defaultHome, cabin] });

  await waitFor(() =>
    expect(api.listRequests(REPORT_ROUTE).slice(-2)).toEqual([
      { path: { homeId: defaultHome.id }, body: { atHome: true, hasGeofence: true } },
      { path: { homeId: cabin.id }, body: { atHome: false, hasGeofence: true } },
    ]),
  );
});

it('reports unknown without permission', async () => {
  const app = renderApp({ controls: { locationPermission: 'denied' } });

  await waitForReport(app, { atHome: null });
});

it('reports unknown without a fix', async () => {
  const app = renderApp({ controls: { location: 'unavailable' } });

  await waitForReport(app, { atHome: null });
});

it('reports nothing for a fix whose accuracy circle crosses the edge', async () => {
  const getFix = jest.fn(() => Promise.resolve({ ...sampleHomeCoordinates, accuracyM: 400 }));
  const { api } = renderApp({ services: { location: { ...standInLocation, getFix } } });

  await waitFor(() => expect(getFix).toHaveBeenCalled());
  await advanceTime(100);

  expect(api.listRequests(REPORT_ROUTE)).toEqual([]);
});

it('withdraws an earlier "home" once only approximate location is allowed', async () => {
  const app = renderApp({ presence: { [defaultHome.id]: true }, controls: { location: 'edge' } });

  await waitForReport(app, { atHome: null });
});

it('notices a departure while the app is open', async () => {
  const app = renderApp();
  await waitForReport(app, { atHome: true });

  setControls({ location: 'away' });
  await advanceTime(120_000);

  await waitForReport(app, { atHome: false });
});

it('monitors each home with background permission', async () => {
  const setGeofences = jest.fn(standInLocation.setGeofences);
  const { id, lat, lon, radiusM } = defaultHome;

  renderApp({ services: { location: { ...standInLocation, setGeofences } } });
  await screen.findByText('No devices yet');

  expect(setGeofences.mock.calls).toEqual([[[{ id, lat, lon, radiusM }]]]);
});

it('claims no geofence without background permission', async () => {
  const app = renderApp({ controls: { backgroundLocationPermission: 'denied' } });

  await waitForReport(app, { atHome: true, hasGeofence: false });
});

it('claims no geofence if monitoring fails to start', async () => {
  const setGeofences = () => Promise.reject(new Error('geofencing is unavailable'));

  const app = renderApp({ services: { location: { ...standInLocation, setGeofences } } });

  await waitForReport(app, { atHome: true, hasGeofence: false });
});

describe('in the background', () => {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  it('reports nothing until a start comes to the foreground', async () => {
    AppState.currentState = 'background';
    const app = renderApp();
    await advanceTime(1_000);
    expect(app.api.listRequests(REPORT_ROUTE)).toEqual([]);

    await changeAppState('active');

    await waitForReport(app, { atHome: true });
  });

  it('reports nothing for a fix that times out', async () => {
    const getFix = jest.fn(
      () =>
        new Promise<never>((_, reject) => setTimeout(() => reject(new Error('timeout')), 5_000)),
    );
    const { api } = renderApp({ services: { location: { ...standInLocation, getFix } } });
    await waitFor(() => expect(getFix).toHaveBeenCalled());

    await changeAppState('background');
    await advanceTime(5_000);

    expect(api.listRequests(REPORT_ROUTE)).toEqual([]);
  });
});
