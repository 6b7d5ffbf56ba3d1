import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, reportFindings, runCommand } from './commands';

const OUTPUT_DIRECTORIES = ['server', 'src'];
const SOURCE_FILE_PATTERN = /\.(go|ts|json)$/;

function readSourceFiles() {
  const files = OUTPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
      .filter((file) => SOURCE_FILE_PATTERN.test(file))
      .map((file) => path.join(directory, file)),
  );
  return new Map(files.map((file) => [file, readFileSync(path.join(PROJECT_ROOT, file), 'utf8')]));
}

// Compares file contents instead of asking git, so uncommitted work passes the check.
const previousContents = readSourceFiles();
runCommand('npm run --silent generate');

reportFindings(
  [...readSourceFiles()]
    .filter(([file, content]) => content !== previousContents.get(file))
    .map(([file]) => `${file} was out of date and has been regenerated.`),
  'Generated files are up to date.',
);
