import { screen, userEvent } from '@testing-library/react-native';

import type { Device } from '@/models';
import { renderApp } from '@dev/testing/render-app';

describe('after a render error', () => {
  const malformedDevice = { id: 'device-1', homeId: 'home-maple' } as Device;

  // React logs each error that a boundary catches.
  let consoleSpy: jest.SpyInstance;
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  it('reports the error', async () => {
    const { services } = renderApp({ route: '/air', devices: [malformedDevice] });

    await screen.findByText('Something went wrong');

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('recovers on Try again although the cached data caused the error', async () => {
    const { api } = renderApp({ devices: [malformedDevice] });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.records.devices = [];

    await userEvent.press(retryButton);

    expect(await screen.findByText('No devices yet')).toBeVisible();
  });
});

describe('on an unknown route', () => {
  it.each([
    [true, '/'],
    [false, '/welcome'],
  ])('with isSignedIn %s, leads to %s', async (isSignedIn, expected) => {
    const { getPathname } = renderApp({ route: '/no-such-screen', isSignedIn });

    await userEvent.press(await screen.findByRole('button', { name: 'Back to Larum' }));

    expect(getPathname()).toBe(expected);
  });
});
