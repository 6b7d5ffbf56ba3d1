import { addMonths } from 'date-fns/addMonths';

import { acceptRequest, type RouteHandlers } from './handlers';
import { SESSION_TOKEN, type Records } from './records';

const createSession = (_: unknown, { user }: Records) => ({ token: SESSION_TOKEN, user });

export const accountRoutes = {
  'POST /v1/auth/sign-up': ({ body: { email, displayName } }, { user }) => ({
    token: SESSION_TOKEN,
    user: Object.assign(user, { email, displayName }),
  }),
  'POST /v1/auth/sign-in': createSession,
  'POST /v1/auth/sign-out': acceptRequest,
  'POST /v1/auth/renewal': createSession,
  'POST /v1/auth/password-reset': acceptRequest,
  'POST /v1/auth/password-reset/confirmation': createSession,
  'GET /v1/me': (_, { user }) => user,
  'PATCH /v1/me': ({ body }, { user }) => Object.assign(user, body),
  'DELETE /v1/me': acceptRequest,
  'PUT /v1/me/password': acceptRequest,
  'PUT /v1/me/push-token': acceptRequest,
  'GET /v1/me/notification-preferences': (_, records) => records.notificationPreferences,
  'PUT /v1/me/notification-preferences': ({ body }, records) =>
    Object.assign(records.notificationPreferences, body),
  'GET /v1/me/delivery-channels': (_, { deliveryChannels }) => deliveryChannels,
  'POST /v1/me/test-alerts': (_, { testAlert }) => ({ ...testAlert, status: 'pending' }),
  'GET /v1/me/test-alerts/{testAlertId}': (_, { testAlert }) => testAlert,
  'GET /v1/me/subscription': (_, { subscription }) => subscription,
  'PUT /v1/me/subscription': (_, { subscription }) =>
    Object.assign(subscription, {
      active: true,
      expiresAt: addMonths(new Date(), 1).toISOString(),
      discountCode: 'LARUM-7K2M-9X4T',
    }),
} satisfies Partial<RouteHandlers>;
