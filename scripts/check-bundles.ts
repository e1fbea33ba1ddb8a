/** Checks the output of `expo export --source-maps`: each phone bundle is Hermes bytecode without dev or test code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;
const REQUIRED_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;

function checkBundle(exportDirectory: string, platform: string): void {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!mapName) throw new Error(`directory=${directory} has no source map of a Hermes bundle`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  if (!sources.some((source) => REQUIRED_SOURCE_PATTERN.test(source))) {
    throw new Error(`the sources of platform=${platform} do not match REQUIRED_SOURCE_PATTERN`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`platform=${platform} bundles ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

for (const platform of ['android', 'ios']) checkBundle(process.argv[2] ?? 'dist', platform);
