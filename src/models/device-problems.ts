import type { Device, ProblemKind } from './api-schema';

export function hasProblem(device: Device, ...kinds: ProblemKind[]): boolean {
  return device.problems.some(({ kind }) => kinds.includes(kind));
}

/** Whether a good reading or the absence of an alarm from this device proves nothing. */
export function isUnreliable(device: Device): boolean {
  return hasProblem(device, 'fault', 'testFailed', 'testNotConfirmed', 'endOfLife');
}

/** Whether the device has a CO alarm that it has not cleared, or a CO warning. */
export function hasCoProblem({ problems }: Device): boolean {
  return problems.some(({ kind, hazard }) => hazard === 'co' || kind === 'coElevated');
}
