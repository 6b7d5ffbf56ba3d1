import { execSync } from 'node:child_process';

import { PROJECT_ROOT, reportFindings } from './commands';

const DEV_ONLY_PACKAGES = [
  /^larum\.app\/server\/dev(\/|$)/,
  /^larum\.app\/server\/.*test(\/|$)/,
  /^github\.com\/emersion\/go-smtp/,
  /^github\.com\/johannesboyne\/gofakes3/,
  /^github\.com\/stretchr\/testify/,
];

const linkedPackages = execSync('go -C server list -deps ./cmd/larum-server', {
  cwd: PROJECT_ROOT,
  encoding: 'utf8',
}).split('\n');

reportFindings(
  linkedPackages
    .filter((name) => DEV_ONLY_PACKAGES.some((pattern) => pattern.test(name)))
    .map((name) => `larum-server links the dev-only package ${name}.`),
  'larum-server links no dev-only package.',
);
