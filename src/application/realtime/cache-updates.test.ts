import { QueryObserver } from '@tanstack/react-query';

import type { DeviceEvent } from '@/models';
import { buildAlarm, buildDevice, buildReading, defaultHome } from '@dev/in-memory-api/builders';

import { applyEvent, applyHomeChange, applyReading } from './cache-updates';
import { createQueryClient } from '../queries/query-cache';
import { queryKeys } from '../queries/query-keys';

const device = buildDevice('coIaq');
const alarm = buildAlarm(device, 'co');

jest.useFakeTimers();

it('keeps a new alarm when an older response arrives after it', async () => {
  const queryClient = createQueryClient();
  const pendingResponses: ((alarms: DeviceEvent[]) => void)[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.openAlarms,
    queryFn: () => new Promise<DeviceEvent[]>((resolve) => pendingResponses.push(resolve)),
    initialData: [],
    staleTime: 0,
  });
  observer.subscribe(jest.fn());

  applyEvent(queryClient, alarm);
  pendingResponses[0]?.([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(queryClient.getQueryData(queryKeys.openAlarms)).toEqual([alarm]);
});

it('removes an ended Event from the open alarms', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.openAlarms, [alarm]);

  applyEvent(queryClient, { ...alarm, endedAt: new Date().toISOString(), revision: 2 });

  expect(queryClient.getQueryData(queryKeys.openAlarms)).toEqual([]);
});

it('ignores an older revision of an Event', () => {
  const queryClient = createQueryClient();
  const newerAlarm = { ...alarm, revision: 3 };
  queryClient.setQueryData(queryKeys.event(alarm.id), newerAlarm);

  applyEvent(queryClient, { ...alarm, phase: 'silenced', revision: 2 });

  expect(queryClient.getQueryData(queryKeys.event(alarm.id))).toEqual(newerAlarm);
});

it('does not replace the current reading with a back-filled one', () => {
  const queryClient = createQueryClient();
  const current = buildReading({ deviceId: device.id, at: '2027-01-09T12:00:00Z' });
  applyReading(queryClient, current);

  applyReading(queryClient, buildReading({ deviceId: device.id, at: '2027-01-09T11:00:00Z' }));

  expect(queryClient.getQueryData(queryKeys.liveReading(device.id))).toEqual(current);
});

it('changes no cache entry but its own for a reading in the same bands', async () => {
  const queryClient = createQueryClient();
  const latestReading = buildReading({ deviceId: device.id, at: '2027-01-09T11:00:00Z' });
  queryClient.setQueryData(queryKeys.homes, [defaultHome]);
  queryClient.setQueryData(queryKeys.devices(defaultHome.id), [{ ...device, latestReading }]);
  queryClient.setQueryData(queryKeys.homeStatus(defaultHome.id), {});
  const changedKeys = new Set<unknown>();
  queryClient.getQueryCache().subscribe(({ query }) => changedKeys.add(query.queryKey));

  applyReading(queryClient, { ...latestReading, at: '2027-01-09T11:01:00Z', tvocPpb: 150 });
  await jest.advanceTimersByTimeAsync(1);

  expect([...changedKeys]).toEqual([queryKeys.liveReading(device.id)]);
});

it('refetches a displayed device when its home changes', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(() => device);
  const queryKey = queryKeys.device(device.id);
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: device }).subscribe(jest.fn());

  applyHomeChange(queryClient, defaultHome.id);
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
