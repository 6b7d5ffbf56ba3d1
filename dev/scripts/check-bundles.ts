import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PROJECT_ROOT, reportFindings, runCommand } from './commands';

const OUTPUT_DIRECTORY = 'dist/production';
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
// Source maps give paths from the project root, with a leading slash.
const PRODUCTION_ENTRY = '/index.tsx';
const DEV_DIRECTORY = '/dev/';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function getOutputPath(file: string) {
  return path.join(PROJECT_ROOT, OUTPUT_DIRECTORY, file);
}

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(getOutputPath(file), 'utf8'));
}

function inspectBundle(platform: string, bundle: string) {
  const sizeMb = statSync(getOutputPath(bundle)).size / BYTES_PER_MB;
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);

  const findings = sources
    .filter((source) => source.startsWith(DEV_DIRECTORY))
    .map((source) => `contains ${source}`);
  if (!sources.includes(PRODUCTION_ENTRY)) findings.push(`does not contain ${PRODUCTION_ENTRY}`);
  if (sizeMb > MAX_BUNDLE_MB) findings.push(`exceeds ${MAX_BUNDLE_MB} MB`);
  return findings.map((finding) => `The ${platform} bundle ${finding}.`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeOption = hasHermesCompiler ? '' : '--no-bytecode';
runCommand(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`,
);

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
reportFindings(
  Object.entries(fileMetadata).flatMap(([platform, { bundle }]) => inspectBundle(platform, bundle)),
  `Both bundles are within ${MAX_BUNDLE_MB} MB and contain nothing from dev/.`,
);
