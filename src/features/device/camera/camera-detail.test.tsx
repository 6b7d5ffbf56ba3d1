import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDevice, buildEvent } from '@dev/in-memory-api/builders';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const camera = buildDevice('camera', { state: 'retired', level: 'inactive' });
const motion = buildEvent(camera, { type: 'camMotion', clipDurationSeconds: 12 });
const records = { devices: [camera], events: [motion] };
const route = `/devices/${camera.id}`;

it('shows the retirement notice and no commands', async () => {
  renderApp({ ...records, route });

  expect(await screen.findByText('This camera is retired')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Test|Silence/ })).toBeNull();
});

it('shows an empty state without clips', async () => {
  renderApp({ route, devices: [camera] });

  expect(await screen.findByText('No clips')).toBeVisible();
});

it('does not open a motion Event that has no clip', async () => {
  renderApp({ ...records, route, events: [{ ...motion, clipDurationSeconds: undefined }] });

  await screen.findByText(/No video was saved/);

  expect(screen.queryByRole('button', { name: /Motion detected/ })).toBeNull();
});

it('plays a clip from the URL that the server issues', async () => {
  renderApp({ ...records, route });

  await userEvent.press(await screen.findByText('Motion detected'));

  expect(await screen.findByTestId('clip-player')).toHaveProp(
    'url',
    `https://clips.example.com/${motion.id}.mp4`,
  );
});

it('requests a new URL when a failed playback is retried', async () => {
  const clipUrl = 'https://clips.example.com/renewed.mp4';
  const { api } = renderApp({ ...records, route: `/clips/${motion.id}` });
  fireEvent(await screen.findByTestId('clip-player'), 'error');
  api.setHandler('GET /v1/events/{eventId}/clip', () => ({
    clipUrl,
    expiresAt: '2099-01-01T00:00:00Z',
  }));

  await pressButton('Retry');

  expect(await screen.findByTestId('clip-player')).toHaveProp('url', clipUrl);
});
