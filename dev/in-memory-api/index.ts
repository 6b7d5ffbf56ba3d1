import { upsertById } from '@/application/realtime/cache-updates';
import {
  ApiError,
  type ApiErrorCode,
  type ApiTransport,
} from '@/application/services/api-transport';
import type { Device, DeviceEvent, Reading, Route, RouteInput, RouteOutput } from '@/models';

import { accountRoutes } from './account-routes';
import { airRoutes } from './air-routes';
import { deviceRoutes } from './device-routes';
import { eventRoutes } from './event-routes';
import type { RouteHandlers } from './handlers';
import { homeRoutes } from './home-routes';
import { InMemoryRealtime } from './in-memory-realtime';
import { cloneJson, type Records } from './records';

// The type makes this fail to compile when the OpenAPI file has a route without a handler.
const defaultHandlers: RouteHandlers = {
  ...accountRoutes,
  ...homeRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...airRoutes,
};

/** The app's routes and socket over plain records, for screen tests. It applies no product rule. */
export class InMemoryApi implements ApiTransport {
  readonly records: Records;
  readonly realtime = new InMemoryRealtime();
  private handlers = defaultHandlers;
  private readonly requests: { route: Route; input: unknown }[] = [];

  constructor(records: Records) {
    this.records = records;
  }

  async sendRequest<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
    this.requests.push({ route, input });
    return cloneJson(await this.handlers[route](input, this.records));
  }

  /** The inputs with which the app called `route`, oldest first. */
  listRequests<R extends Route>(route: R): RouteInput<R>[] {
    return this.requests
      .filter((request) => request.route === route)
      .map(({ input }) => input as RouteInput<R>);
  }

  setHandler<R extends Route>(route: R, handler: RouteHandlers[R]): void {
    this.handlers = { ...this.handlers, [route]: handler };
  }

  failRoute(route: Route, code: ApiErrorCode, field?: string): void {
    this.setHandler(route, () => Promise.reject(new ApiError({ code, field, message: code })));
  }

  /** Makes `route` never answer, to hold a loading or busy state. */
  hangRoute(route: Route): void {
    this.setHandler(route, () => new Promise<never>(() => undefined));
  }

  failAllRoutes(code: ApiErrorCode): void {
    for (const route of Object.keys(defaultHandlers) as Route[]) this.failRoute(route, code);
  }

  restoreRoutes(): void {
    this.handlers = defaultHandlers;
  }

  /** Stores `device` and sends it over the socket. */
  emitDevice(device: Device): void {
    this.records.devices = upsertById(this.records.devices, cloneJson(device));
    this.realtime.connectedListener?.onDevice(device);
  }

  /** Stores `event` as the newest and sends it over the socket. */
  emitEvent(event: DeviceEvent): void {
    const otherEvents = this.records.events.filter(({ id }) => id !== event.id);
    this.records.events = [cloneJson(event), ...otherEvents];
    this.realtime.connectedListener?.onEvent(event);
  }

  /** Removes a home with its Events, and reports the change over the socket. */
  emitHomeRemoval(homeId: string): void {
    this.records.homes = this.records.homes.filter(({ id }) => id !== homeId);
    this.records.events = this.records.events.filter((event) => event.homeId !== homeId);
    this.realtime.connectedListener?.onHomeChange({ homeId });
  }

  emitReading(reading: Reading): void {
    this.realtime.connectedListener?.onReading(reading);
  }
}
