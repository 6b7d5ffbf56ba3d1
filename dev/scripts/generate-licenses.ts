// Writes the license notices of the font and of the app's dependencies, which About shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import packageJson from '../../package.json';

const OUTPUT_PATH = 'src/content/licenses.json';

/** Packages published without a license file, and a package of the same repository that has it. */
const licenseSources: Record<string, string> = { 'expo-router': 'expo' };

interface LicenseNotice {
  names: string[];
  license: string;
  text: string;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readParagraphs(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readPackageNotice(name: string): LicenseNotice {
  const directory = join('node_modules', licenseSources[name] ?? name);
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  if (fileNames.length === 0)
    throw new Error(`${directory} has no license file; add ${name} to licenseSources`);

  const manifest = readFileSync(join('node_modules', name, 'package.json'), 'utf8');
  const { license } = JSON.parse(manifest) as { license: string };
  const texts = fileNames.sort().map((fileName) => readParagraphs(join(directory, fileName)));
  return { names: [name], license, text: texts.join('\n\n') };
}

function mergeIdenticalNotices(notices: LicenseNotice[]): LicenseNotice[] {
  const noticesByText = new Map<string, LicenseNotice>();
  for (const notice of notices) {
    const earlierNames = noticesByText.get(notice.text)?.names ?? [];
    noticesByText.set(notice.text, { ...notice, names: [...earlierNames, ...notice.names] });
  }
  return [...noticesByText.values()];
}

const notices = mergeIdenticalNotices([
  { names: ['Wanted Sans'], license: 'OFL-1.1', text: readParagraphs('assets/fonts/OFL.txt') },
  ...Object.keys(packageJson.dependencies).map(readPackageNotice),
]);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, undefined, 2)}\n`);
