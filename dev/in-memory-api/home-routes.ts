import { addDays } from 'date-fns/addDays';

import { createId, defaultHome } from './builders';
import { appendRecord, filterByHome, getById, removeById, type RouteHandlers } from './handlers';
import type { Records } from './records';

function getPresence(homeId: string, { user, presence }: Records) {
  return { userId: user.id, homeId, atHome: presence[homeId] ?? null };
}

export const homeRoutes = {
  'GET /v1/homes': (_, { homes }) => ({ items: homes }),
  'POST /v1/homes': ({ body }, { homes }) =>
    appendRecord(homes, { ...defaultHome, id: createId('home'), address: undefined, ...body }),
  'GET /v1/homes/{homeId}': ({ path }, { homes }) => getById(homes, path.homeId),
  'PATCH /v1/homes/{homeId}': ({ path, body }, { homes }) =>
    Object.assign(getById(homes, path.homeId), body),
  'DELETE /v1/homes/{homeId}': ({ path }, { homes }) => removeById(homes, path.homeId),

  'GET /v1/homes/{homeId}/presence': ({ path }, records) => getPresence(path.homeId, records),
  'PUT /v1/homes/{homeId}/presence': ({ path, body }, records) => {
    records.presence[path.homeId] = body.atHome;
    return getPresence(path.homeId, records);
  },

  'GET /v1/homes/{homeId}/members': ({ path }, { memberships }) => ({
    items: filterByHome(memberships, path.homeId),
  }),
  'POST /v1/homes/{homeId}/members': ({ path, body }, { memberships }) =>
    appendRecord(memberships, {
      id: createId('membership'),
      homeId: path.homeId,
      role: 'member',
      status: 'pending',
      invitedEmail: body.email,
      invitationExpiresAt: addDays(new Date(), 7).toISOString(),
    }),
  'DELETE /v1/homes/{homeId}/members/{membershipId}': ({ path }, { memberships, homes, user }) => {
    if (getById(memberships, path.membershipId).userId === user.id) removeById(homes, path.homeId);
    removeById(memberships, path.membershipId);
  },
  'POST /v1/homes/{homeId}/members/{membershipId}/invitation': ({ path }, { memberships }) =>
    getById(memberships, path.membershipId),
  'POST /v1/invitations/acceptance': (_, { homes }) =>
    appendRecord(homes, {
      ...defaultHome,
      id: createId('home'),
      name: 'Lake House',
      role: 'member',
    }),

  'GET /v1/homes/{homeId}/contacts': ({ path }, { contacts }) => ({
    items: filterByHome(contacts, path.homeId),
    maxCount: 5,
  }),
  'POST /v1/homes/{homeId}/contacts': ({ path, body }, { contacts }) =>
    appendRecord(contacts, { id: createId('contact'), homeId: path.homeId, ...body }),
  'PUT /v1/homes/{homeId}/contacts/{contactId}': ({ path, body }, { contacts }) =>
    Object.assign(getById(contacts, path.contactId), {
      phone: undefined,
      email: undefined,
      ...body,
    }),
  'DELETE /v1/homes/{homeId}/contacts/{contactId}': ({ path }, { contacts }) =>
    removeById(contacts, path.contactId),
  'GET /v1/homes/{homeId}/contact-message': ({ query }) => ({
    body: `Larum: ${query.hazard} alarm at 14 Maple Street.`,
  }),
} satisfies Partial<RouteHandlers>;
