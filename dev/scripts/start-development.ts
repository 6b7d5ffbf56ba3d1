import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';
import { toString as renderQrCode } from 'qrcode';

import { ports, urls } from './addresses';
import { EXPO_ENVIRONMENT, PROJECT_ROOT, SERVER_COMMAND, SIMULATOR_COMMAND } from './commands';
import { waitForUrl } from './wait-for-url';
import { accounts, password } from '../sample-data/sample-data.json';

function getLanHost() {
  // Expo's own variable for choosing among several network interfaces.
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (!host) throw new Error('--lan requires a network interface with an IPv4 address');
  return host;
}

function listCommands(lanHost?: string) {
  const expoCommand = `expo start dev --dev-client --port ${ports.app}`;
  if (!lanHost) {
    return [
      SERVER_COMMAND,
      SIMULATOR_COMMAND,
      { command: `${expoCommand} --localhost`, env: EXPO_ENVIRONMENT },
    ];
  }
  return [
    `${SERVER_COMMAND} -lan-host ${lanHost}`,
    `${SIMULATOR_COMMAND} --host 0.0.0.0`,
    {
      command: `${expoCommand} --lan`,
      env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    },
  ];
}

async function printSummary(lanHost?: string) {
  await Promise.all([waitForUrl(urls.simulator), waitForUrl(`${urls.app}/status`)]);
  const origin = `http://${lanHost ?? 'localhost'}`;
  const logins = Object.values(accounts).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  console.log(`
Larum is running. Ctrl-C stops it.

  App        ${origin}:${ports.app}
  Simulator  ${origin}:${ports.simulator}
  Server     ${origin}:${ports.server}

Test logins, with the password ${password}

${logins.join('\n')}
`);
  if (!lanHost) return;
  const appUrl = encodeURIComponent(`${origin}:${ports.app}`);
  const deepLink = `larum://expo-development-client/?url=${appUrl}`;
  console.log('Scan to open the development build on a phone:');
  console.log(await renderQrCode(deepLink, { type: 'terminal', small: true }));
}

const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
const lanHost = values.lan ? getLanHost() : undefined;

concurrently(listCommands(lanHost), {
  cwd: PROJECT_ROOT,
  raw: true,
  killOthersOn: ['failure', 'success'],
}).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
void printSummary(lanHost);
