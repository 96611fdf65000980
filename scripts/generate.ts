// Writes the files that derive from the server's code. With --check, only reports stale ones.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import openapiTypeScript, {astToString} from 'openapi-typescript';
import {
  findPythonExecutable,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';

const HEADER = '// Generated from server/openapi.json by `npm run generate`.\n';

function serializeJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function generateFileContents(): Promise<Record<string, string>> {
  const exportsJson = execFileSync(
    findPythonExecutable(),
    ['-m', 'dev.export'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    },
  );
  const {openapi, regions, guide} = JSON.parse(exportsJson);
  return {
    'server/openapi.json': serializeJson(openapi),
    'src/api/schema.d.ts':
      HEADER + astToString(await openapiTypeScript(openapi)),
    'src/assets/data/regions.json': serializeJson(regions),
    'src/assets/data/guide.json': serializeJson(guide),
  };
}

async function updateGeneratedFiles(isCheckOnly: boolean): Promise<void> {
  for (const [name, content] of Object.entries(await generateFileContents())) {
    const file = path.join(PROJECT_DIRECTORY, name);
    if (existsSync(file) && readFileSync(file, 'utf8') === content) {
      continue;
    }
    if (isCheckOnly) {
      console.error(`${name} is stale. Run: npm run generate`);
      process.exitCode = 1;
    } else {
      writeFileSync(file, content);
      console.log(`Wrote ${name}`);
    }
  }
}

updateGeneratedFiles(process.argv.includes('--check'));
