import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../..');
// Beside the committed client, so that the relative import of the mutator is the same.
const OUTPUT_DIRECTORY = path.join(__dirname, 'generated-check');

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true }));

test('the generated client matches server/openapi.json (run `npm run generate:api`)', () => {
  const options = {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, API_OUTPUT_DIRECTORY: OUTPUT_DIRECTORY },
  };

  execFileSync('npx', ['orval'], options);
  execFileSync('npx', ['prettier', '--write', OUTPUT_DIRECTORY], options);

  expect(readFileSync(path.join(__dirname, 'generated/index.ts'), 'utf8')).toBe(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'index.ts'), 'utf8'),
  );
});
