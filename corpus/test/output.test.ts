import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test, type TestContext } from 'node:test';

import { isOutputCurrent, writeOutput } from '../src/output';

function createOutputPath(context: TestContext) {
  const parentDirectory = mkdtempSync(join(tmpdir(), 'corpus-'));
  context.after(() => rmSync(parentDirectory, { recursive: true }));
  return join(parentDirectory, 'build');
}

test('a missing build is not current', (context) => {
  assert.equal(isOutputCurrent(createOutputPath(context), 'first'), false);
});

test('a build is current only for its own input hash', (context) => {
  const outputDirectory = createOutputPath(context);

  writeOutput(outputDirectory, { 'a.json': 1 }, 'first');

  assert.equal(isOutputCurrent(outputDirectory, 'first'), true);
  assert.equal(isOutputCurrent(outputDirectory, 'second'), false);
});

test('a rebuild removes the files of the previous build', (context) => {
  const outputDirectory = createOutputPath(context);
  writeOutput(outputDirectory, { 'a.json': 1 }, 'first');

  writeOutput(outputDirectory, { 'b.json': 2 }, 'second');

  assert.deepEqual(readdirSync(outputDirectory).sort(), ['.input-hash', 'b.json']);
});

test('a failed write keeps the previous build and leaves no staging directory', (context) => {
  const outputDirectory = createOutputPath(context);
  writeOutput(outputDirectory, { 'a.json': 1 }, 'first');
  const unserializableFiles = { 'a.json': 2, 'b.json': 1n };

  assert.throws(() => writeOutput(outputDirectory, unserializableFiles, 'second'), TypeError);

  assert.equal(readFileSync(join(outputDirectory, 'a.json'), 'utf8'), '1');
  assert.deepEqual(readdirSync(dirname(outputDirectory)), ['build']);
});
