/** Writes server/openapi.json, and the TypeScript types of the API and of the dev routes. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { requirePython, ROOT_DIRECTORY, SERVER_DIRECTORY } from './python';

function exportDocument(moduleName: string): Buffer {
  return execFileSync(requirePython(), ['-m', moduleName], { cwd: SERVER_DIRECTORY });
}

function writeTypes(document: Buffer, outputPath: string): void {
  const args = ['--no', '--', 'openapi-typescript', '--default-non-nullable=false', '--output', outputPath];
  execFileSync('npx', args, { cwd: ROOT_DIRECTORY, input: document });
}

const apiDocument = exportDocument('keepsight.api.openapi');
writeFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), apiDocument);
writeTypes(apiDocument, 'src/api/schema.d.ts');
writeTypes(exportDocument('dev.api.openapi'), 'dev/api/schema.d.ts');
