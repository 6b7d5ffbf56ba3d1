import { ApiError } from '@/application/services/api-transport';
import type { Route, RouteInput, RouteOutput } from '@/models';

import type { Records } from './records';

export type RouteHandlers = {
  [R in Route]: (
    input: RouteInput<R>,
    records: Records,
  ) => RouteOutput<R> | Promise<RouteOutput<R>>;
};

export function requireRecord<Item>(item: Item | undefined): Item {
  if (!item) throw new ApiError({ code: 'notFound', message: 'record does not exist' });
  return item;
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  return requireRecord(items.find((item) => item.id === id));
}

export function removeById(items: { id: string }[], id: string): void {
  items.splice(items.indexOf(getById(items, id)), 1);
}

export function appendRecord<Item>(items: Item[], item: NoInfer<Item>): Item {
  items.push(item);
  return item;
}

export function filterByHome<Item extends { homeId: string }>(
  items: Item[],
  homeId: string,
): Item[] {
  return items.filter((item) => item.homeId === homeId);
}

export const acceptRequest = () => undefined;
