import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleHomeCoordinates, standInLocation } from '@dev/stand-ins/location';
import { fillForm } from '@dev/testing/fill-form';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

it('creates a home at the phone’s location, in its time zone', async () => {
  const { api } = renderApp({ homes: [], controls: { locationPermission: 'undetermined' } });
  await fillForm({ Name: ' Maple Street ' });
  await pressButton('Use my location');

  await pressButton('Create home');

  expect(await screen.findByText('No devices yet')).toBeVisible();
  expect(api.listRequests('POST /v1/homes')).toEqual([
    { body: { name: 'Maple Street', ...sampleHomeCoordinates, timezone: 'America/New_York' } },
  ]);
});

it('opens a second home that was placed on the map', async () => {
  const { api } = renderApp();
  await pressButton(/Switch home/);
  await pressButton(/Create a home/);
  await fillForm({ Name: 'Lake House' });
  await act(async () =>
    fireEvent(screen.getByTestId('home-map'), 'pinChange', { lat: 0, lon: 32.5 }),
  );

  await pressButton('Create home');

  expect(await screen.findByRole('button', { name: 'Lake House. Switch home' })).toBeVisible();
  expect(api.records.homes.at(-1)).toMatchObject({ lat: 0, lon: 32.5 });
});

it('requires a location', async () => {
  renderApp({ homes: [] });
  await fillForm({ Name: 'Maple Street' });

  await pressButton('Create home');

  expect(await screen.findByText('Set your home’s location to continue.')).toBeVisible();
});

it('offers the phone’s settings when location is denied', async () => {
  const { services } = renderApp({ homes: [], controls: { locationPermission: 'denied' } });
  await pressButton('Use my location');

  await pressButton('Settings');

  expect(services.phone.openSettings).toHaveBeenCalled();
});

it('suggests another try when the permission can be requested again', async () => {
  const requestForegroundPermission = async () => 'undetermined' as const;
  renderApp({
    homes: [],
    services: { location: { ...standInLocation, requestForegroundPermission } },
  });

  await pressButton('Use my location');

  expect(await screen.findByText(/Try again and allow it/)).toBeVisible();
});

it('explains a failed fix', async () => {
  renderApp({ homes: [], controls: { location: 'unavailable' } });

  await pressButton('Use my location');

  expect(await screen.findByText('Couldn’t find you')).toBeVisible();
});

it('asks to correct the pin after an approximate fix', async () => {
  renderApp({ homes: [], controls: { location: 'edge' } });

  await pressButton('Use my location');

  expect(await screen.findByText('Move the pin onto your home.')).toBeVisible();
  expect(screen.getByTestId('home-map')).toHaveProp('pin', sampleHomeCoordinates);
});

it('lets a user without a home sign out with unsaved input', async () => {
  renderApp({ homes: [] });
  await fillForm({ Name: 'Maple' });
  await pressButton('Account');

  await pressButton(/^Sign out/);
  await pressButton('Sign out of this phone');

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeVisible();
});

describe('in a build without a map', () => {
  const services = { HomeMap: undefined };

  it('sets the location from a fix', async () => {
    renderApp({ homes: [], services });

    await pressButton('Use my location');

    expect(await screen.findByText('Location set')).toBeVisible();
  });

  it('discards an approximate fix', async () => {
    renderApp({ homes: [], services, controls: { location: 'edge' } });

    await pressButton('Use my location');

    expect(await screen.findByText(/Allow precise location/)).toBeVisible();
    expect(screen.getByText('No location yet')).toBeVisible();
  });
});
