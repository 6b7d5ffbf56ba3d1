import type { QueryClient } from '@tanstack/react-query';

import type { Session, User } from '@/models';
import { usePreferencesStore } from '@/store/preferences-store';
import { useSessionStore } from '@/store/session-store';

import { queryKeys } from '../queries/query-keys';
import { deleteStoredQueries } from '../queries/stored-queries';
import type { Services } from '../services';

/** Loads the stored token and preferences. It needs no network. */
export async function restoreSession({ tokenStorage, crashReporter }: Services): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.readToken().catch((error: unknown) => {
      crashReporter.reportError(error);
      return undefined;
    }),
    usePreferencesStore.persist.rehydrate(),
  ]);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut', token });
}

export async function startSession(
  services: Services,
  queryClient: QueryClient,
  { token, user }: Session,
): Promise<void> {
  // A password reset can replace a session. Ending that one first makes the socket reconnect and
  // the push token register again, since both belong to a session.
  const previousToken = useSessionStore.getState().token;
  if (previousToken) {
    await endSession(services, queryClient, 'signedOut');
    // Refused unless it is another account's session, which the reset did not revoke.
    await services.apiTransport
      .sendRequest('POST /v1/auth/sign-out', {}, previousToken)
      .catch(() => undefined);
  }
  await services.tokenStorage.writeToken(token);
  queryClient.removeQueries();
  queryClient.setQueryData(queryKeys.user, user);
  useSessionStore.setState({ status: 'signedIn', token, isChoosingHome: true });
}

/** Removes the token and everything that the phone holds about the account. */
export async function endSession(
  { tokenStorage, location, crashReporter }: Services,
  queryClient: QueryClient,
  status: 'signedOut' | 'expired',
): Promise<void> {
  const user = queryClient.getQueryData<User>(queryKeys.user);
  const expiredEmail = status === 'expired' ? user?.email : undefined;
  useSessionStore.setState({ status, token: undefined, expiredEmail, lastOpenedHome: undefined });
  usePreferencesStore.setState({ selectedHomeId: undefined });
  queryClient.removeQueries();
  await Promise.all([
    tokenStorage.deleteToken(),
    deleteStoredQueries(),
    location.setGeofences([]),
  ]).catch((error: unknown) => crashReporter.reportError(error));
}
