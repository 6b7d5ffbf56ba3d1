import { act, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/store/session-store';
import type { InMemoryApi } from '@dev/in-memory-api';
import { createStandInPushNotifications } from '@dev/stand-ins/push-notifications';
import { advanceTime, renderApp } from '@dev/testing/render-app';

const REGISTRATION_ROUTE = 'PUT /v1/me/push-token';

const listTokens = (api: InMemoryApi) =>
  api.listRequests(REGISTRATION_ROUTE).map(({ body }) => body.token);

async function waitForTokens(api: InMemoryApi, expected: string[]) {
  await waitFor(() => expect(listTokens(api)).toEqual(expected));
}

it('retries a failed registration until it succeeds', async () => {
  const { api } = renderApp({ prepareApi: (api) => api.failRoute(REGISTRATION_ROUTE, 'internal') });
  await waitForTokens(api, ['test-push-token']);
  await advanceTime(120_000);
  const failureCount = listTokens(api).length;

  api.restoreRoutes();
  await advanceTime(120_000);

  expect(listTokens(api)).toHaveLength(failureCount + 1);
});

it('registers a changed token', async () => {
  const { pushNotifications } = createStandInPushNotifications('first');
  const subscribe = jest.spyOn(pushNotifications, 'subscribeToTokenChanges');
  const { api } = renderApp({ services: { pushNotifications } });
  await waitForTokens(api, ['first']);

  act(() => subscribe.mock.lastCall?.[0]({ token: 'second', platform: 'ios' }));

  await waitForTokens(api, ['first', 'second']);
});

it('registers again for a new session', async () => {
  const { api } = renderApp();
  await waitForTokens(api, ['test-push-token']);

  act(() => useSessionStore.setState({ token: 'new-session-token' }));

  await waitForTokens(api, ['test-push-token', 'test-push-token']);
});

it.each([
  ['granted', false],
  ['undetermined', true],
  ['denied', true],
] as const)(
  'registers the permission %s as notificationsBlocked %s',
  async (notificationPermission, expected) => {
    const { api } = renderApp({ controls: { notificationPermission } });

    await waitForTokens(api, ['test-push-token']);

    expect(api.listRequests(REGISTRATION_ROUTE)[0]?.body.notificationsBlocked).toBe(expected);
  },
);
