import type { TestEligibility, TestRefusal } from '@/models';

import type { LocationPermission } from '../services/location';

export type TestBlocker =
  | TestRefusal
  | 'phoneOffline'
  | 'checking'
  | 'checkFailed'
  | 'locationUndetermined'
  | 'locationDenied'
  | 'locationApproximate';

interface TestConditions {
  isOffline: boolean;
  isRefreshingPresence: boolean;
  hasCheckFailed: boolean;
  permission?: LocationPermission;
}

function explainUnknownPresence(permission: LocationPermission | undefined): TestBlocker {
  if (permission?.foreground === 'undetermined') return 'locationUndetermined';
  if (permission?.foreground === 'denied') return 'locationDenied';
  return permission?.accuracy === 'approximate' ? 'locationApproximate' : 'presenceUnknown';
}

/** Why a test cannot start now. Undefined only if the server allows it. */
export function getTestBlocker(
  eligibility: TestEligibility | undefined,
  { isOffline, isRefreshingPresence, hasCheckFailed, permission }: TestConditions,
): TestBlocker | undefined {
  if (isOffline) return 'phoneOffline';
  if (hasCheckFailed) return 'checkFailed';
  if (!eligibility) return 'checking';

  const { canTest, refusal } = eligibility;
  const dependsOnPresence = canTest || refusal === 'away' || refusal === 'presenceUnknown';
  if (dependsOnPresence && isRefreshingPresence) return 'checking';
  return refusal === 'presenceUnknown' ? explainUnknownPresence(permission) : refusal;
}
