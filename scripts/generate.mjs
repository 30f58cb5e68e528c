// Writes the Go server interface and src/generated/ from the server's sources.
// With --check, exits with status 1 if that changed any file.
import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { parse as parseYaml } from 'yaml';

async function generateFiles() {
  execFileSync('go', ['-C', 'server', 'generate', './...'], { stdio: 'inherit' });

  const apiDocument = parseYaml(readFileSync('server/api/openapi.yaml', 'utf8'));
  const errorCodes = apiDocument.components.schemas.ErrorCode.enum;
  const apiTypes = astToString(await openapiTypescript(apiDocument));
  writeFileSync('src/generated/api.d.ts', COMMENT_HEADER + apiTypes);
  writeFileSync('src/generated/errorCodes.json', `${JSON.stringify(errorCodes, null, 2)}\n`);
  copyFileSync('server/internal/language/languages.json', 'src/generated/languages.json');
  copyFileSync('server/internal/turn/limits.json', 'src/generated/turnLimits.json');
}

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name));
}

/** @returns {Map<string, string>} The content of each generated file, by path. */
function readGeneratedFiles() {
  const goFiles = listFiles('server').filter((file) => file.endsWith('.gen.go'));
  const files = [...goFiles, ...listFiles('src/generated')];
  return new Map(files.map((file) => [file, readFileSync(file, 'utf8')]));
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const previousContents = readGeneratedFiles();
await generateFiles();

if (options.check) {
  for (const [file, content] of readGeneratedFiles()) {
    if (content !== previousContents.get(file)) {
      console.error(`${file} was stale and has been regenerated. Commit it.`);
      process.exitCode = 1;
    }
  }
}
