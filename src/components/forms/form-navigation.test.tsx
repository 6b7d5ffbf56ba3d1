import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { defaultUser } from '@dev/in-memory-api/builders';
import { fillForm } from '@dev/testing/fill-form';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

async function openEditedForm() {
  const app = renderApp({ route: '/account' });
  await screen.findByText(defaultUser.email);
  await pressButton('Change name');
  await fillForm({ 'Your name': 'Alexandra' });
  return app;
}

it('keeps the input when the user cancels leaving', async () => {
  await openEditedForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alexandra');
});

it('leaves when the user discards the input', async () => {
  const { getPathname } = await openEditedForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(getPathname()).toBe('/account');
});

it('leaves without a question after a save', async () => {
  const { getPathname } = await openEditedForm();

  await pressButton('Save');

  await screen.findByText('Alexandra');
  expect(getPathname()).toBe('/account');
});

it('still guards the input after a failed save', async () => {
  const { api } = await openEditedForm();
  api.failRoute('PATCH /v1/me', 'unreachable');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('does not block the end of a session', async () => {
  const { api } = await openEditedForm();
  api.failAllRoutes('unauthenticated');

  await pressButton('Save');

  expect(await screen.findByText('You’ve been signed out')).toBeVisible();
});

it('does not close a screen that opened during a slow save', async () => {
  const { api, getPathname } = await openEditedForm();
  api.setHandler(
    'PATCH /v1/me',
    () => new Promise((resolve) => setTimeout(() => resolve(defaultUser), 5_000)),
  );
  await pressButton('Save');

  act(() => router.push('/about'));
  await advanceTime(5_000);

  await screen.findByText('Name changed');
  expect(getPathname()).toBe('/about');
});
