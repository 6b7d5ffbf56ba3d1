import { screen } from '@testing-library/react-native';

import type { Home } from '@/models';
import { defaultHome } from '@dev/in-memory-api/builders';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const lakeHouse: Home = { ...defaultHome, id: 'home-lake', name: 'Lake House', address: undefined };
const route = '/home-details';

describe('Homes', () => {
  it('switches the Dashboard to the chosen home', async () => {
    renderApp({ homes: [defaultHome, lakeHouse] });
    await pressButton(/Switch home/);

    await pressButton(/^Lake House/);

    expect(await screen.findByRole('button', { name: 'Lake House. Switch home' })).toBeVisible();
  });

  it('opens with an explanation when the current home is gone', async () => {
    const { api } = renderApp({ homes: [defaultHome, lakeHouse] });
    await screen.findByText('No devices yet');

    api.records.homes = [lakeHouse];
    await advanceTime(30_000);

    expect(await screen.findByText('You no longer get alarms from Maple Street')).toBeVisible();
  });
});

describe('Home details', () => {
  it('leaves unchanged coordinates out of an update', async () => {
    const { api } = renderApp({ route });
    await fillForm({ Name: 'Our place', 'Street address (optional)': ' ' });

    await pressButton('Save');

    await screen.findByText('Home saved');
    expect(api.listRequests('PATCH /v1/homes/{homeId}')[0]?.body).toEqual({
      name: 'Our place',
      address: '',
      timezone: 'America/New_York',
    });
  });

  it('moves the home to the phone’s location and time zone', async () => {
    const { api } = renderApp({
      route,
      homes: [{ ...defaultHome, lat: 51.5, timezone: 'Europe/London' }],
    });
    await pressButton('Use my location');
    await pressButton('Use this phone’s time zone (New York)');

    await pressButton('Save');

    await screen.findByText('Home saved');
    expect(api.records.homes).toEqual([defaultHome]);
  });

  it('opens Homes after deleting a home with unsaved input', async () => {
    const { api } = renderApp({ route, homes: [defaultHome, lakeHouse] });
    await fillForm({ Name: 'Our place' });

    await pressButton('Delete this home');
    await pressButton('Delete home');

    expect(await screen.findByRole('heading', { name: 'Homes' })).toBeVisible();
    expect(api.records.homes).toEqual([lakeHouse]);
  });

  it('shows a failed deletion in its dialog', async () => {
    const { api } = renderApp({ route });
    api.failRoute('DELETE /v1/homes/{homeId}', 'internal');

    await pressButton('Delete this home');
    await pressButton('Delete home');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
  });

  it('is read-only for a member', async () => {
    renderApp({ route, homes: [{ ...defaultHome, role: 'member' }] });

    await screen.findByText('Only the home’s owner can change these.');

    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  it('opens Create Home after a member leaves their only home', async () => {
    renderApp({ route, homes: [{ ...defaultHome, role: 'member' }] });

    await pressButton('Leave this home');
    await pressButton('Leave home');

    expect(await screen.findByText('Where is home?')).toBeVisible();
  });
});
