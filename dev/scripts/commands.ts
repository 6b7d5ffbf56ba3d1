import { execSync } from 'node:child_process';
import path from 'node:path';

import { ports } from './addresses';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Without these variables, Expo's CLI fails or stalls on a machine that has no internet access. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const SERVER_COMMAND = `go -C server run ./dev -port ${ports.server} -sample-data ../dev/sample-data/sample-data.json`;
export const SIMULATOR_COMMAND = 'node --import tsx dev/simulator/main.ts';

/** Throws if the command fails. */
export function runCommand(command: string) {
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  execSync(command, { cwd: PROJECT_ROOT, env, stdio: 'inherit' });
}

/** Prints the result of a check and sets the exit code. */
export function reportFindings(findings: string[], successMessage: string) {
  if (findings.length === 0) {
    console.log(successMessage);
    return;
  }
  console.error(findings.join('\n'));
  process.exitCode = 1;
}
