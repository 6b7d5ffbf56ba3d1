import { addSeconds } from 'date-fns/addSeconds';

import type { CommandType } from '@/models';

import { createId } from './builders';
import { acceptRequest, appendRecord, filterByHome, getById, type RouteHandlers } from './handlers';
import type { Records } from './records';

const DEFAULT_PAGE_SIZE = 50;

const getExpiry = () => addSeconds(new Date(), 30).toISOString();

function createCommand({ commands }: Records, type: CommandType, eventId: string) {
  return appendRecord(commands, { id: createId('command'), type, eventId, expiresAt: getExpiry() });
}

export const eventRoutes = {
  'GET /v1/me/alarms': (_, { events }) => ({
    items: events.filter(({ severity, endedAt }) => severity === 'alarm' && !endedAt),
  }),
  'GET /v1/homes/{homeId}/events': ({ path, query = {} }, { events }) => {
    const matches = filterByHome(events, path.homeId)
      .filter(({ deviceId }) => !query.deviceId || deviceId === query.deviceId)
      .filter(({ type }) => !query.type || type === query.type);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : undefined,
    };
  },
  'GET /v1/homes/{homeId}/events/export': (_, { events }) =>
    ['type', ...events.map(({ type }) => type)].join('\n'),
  'GET /v1/events/{eventId}': ({ path }, { events }) => getById(events, path.eventId),
  'GET /v1/events/{eventId}/timeline': ({ path }, { timelines }) => ({
    items: timelines[path.eventId] ?? [],
  }),
  'POST /v1/events/{eventId}/acknowledgement': acceptRequest,
  'POST /v1/events/{eventId}/resolution': ({ path }, { events, user }) => {
    const event = getById(events, path.eventId);
    return Object.assign(event, {
      phase: 'resolved',
      canSilence: false,
      endedAt: new Date().toISOString(),
      resolvedBy: user.id,
      revision: event.revision + 1,
    });
  },
  'GET /v1/events/{eventId}/clip': ({ path }) => ({
    clipUrl: `https://clips.example.com/${path.eventId}.mp4`,
    expiresAt: getExpiry(),
  }),
  'POST /v1/events/{eventId}/silence': ({ path }, records) =>
    createCommand(records, 'silence', path.eventId),
  'POST /v1/devices/{deviceId}/test': (_, records) =>
    createCommand(records, 'test', createId('event')),
  'GET /v1/commands/{commandId}': ({ path }, { commands }) => getById(commands, path.commandId),
} satisfies Partial<RouteHandlers>;
