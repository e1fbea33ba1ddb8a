/** Writes the list of the Licenses screen from the installed dependencies: `npx tsx scripts/generate-licenses.ts`. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/features/settings/licenses.json';

interface Manifest {
  license: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at a phone's width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicense(name: string): { name: string; license: string; text: string } {
  const directory = path.join('node_modules', name);
  const { license } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return { name, license, text: texts.join('\n\n') || `Published under the ${license} license.` };
}

const licenses = Object.keys(readManifest('.').dependencies).map(readLicense);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
