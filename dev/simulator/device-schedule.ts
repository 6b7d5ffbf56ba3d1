import { setTimeout as sleep } from 'node:timers/promises';

import type { SimulatedDevice } from './simulated-device';

const HEARTBEAT_INTERVAL_MS = 5 * 60_000;
const READING_INTERVAL_MS = 60_000;
const ALARM_INTERVAL_MS = 30_000;
const POLL_RETRY_DELAY_MS = 1000;

type ErrorHandler = (error: unknown) => void;

/** Sends the periodic messages of `device` and answers its commands until `signal` aborts. */
export async function runSchedule(
  device: SimulatedDevice,
  signal: AbortSignal,
  onError: ErrorHandler,
) {
  const timers = [
    setInterval(() => void device.sendHeartbeat().catch(onError), HEARTBEAT_INTERVAL_MS),
    setInterval(() => void device.sendReading().catch(onError), READING_INTERVAL_MS),
    setInterval(() => void device.repeatAlarms().catch(onError), ALARM_INTERVAL_MS),
  ];
  await answerCommands(device, signal, onError);
  timers.forEach(clearInterval);
}

async function answerCommands(device: SimulatedDevice, signal: AbortSignal, onError: ErrorHandler) {
  const receivedCommandIds = new Set<string>();
  while (!signal.aborted) {
    try {
      const commands = await device.cloud.pollCommands(signal);
      const newCommands = commands.filter((command) => !receivedCommandIds.has(command.id));
      for (const command of newCommands) {
        receivedCommandIds.add(command.id);
        await device.answerCommand(command);
      }
      // The server returns an unanswered command at once, on every poll, until it expires.
      if (commands.length > newCommands.length) await sleep(POLL_RETRY_DELAY_MS);
    } catch (error) {
      if (signal.aborted) return;
      onError(error);
      await sleep(POLL_RETRY_DELAY_MS);
    }
  }
}
