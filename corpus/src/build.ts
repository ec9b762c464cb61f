import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildCorpusFiles } from './corpus';
import { ERRATA_PATH } from './errata';
import { CORPUS_DIRECTORY } from './files';
import { hashFiles, isOutputCurrent, writeOutput } from './output';

const sourceDirectory = join(CORPUS_DIRECTORY, 'src');
const outputDirectory = join(CORPUS_DIRECTORY, 'build');

// package.json pins the source packages exactly, so it stands for their data.
const inputHash = hashFiles([
  join(CORPUS_DIRECTORY, 'package.json'),
  ERRATA_PATH,
  ...readdirSync(sourceDirectory)
    .sort()
    .map((fileName) => join(sourceDirectory, fileName)),
]);

if (!isOutputCurrent(outputDirectory, inputHash)) {
  writeOutput(outputDirectory, buildCorpusFiles(), inputHash);
  console.log(`Built the corpus in ${outputDirectory}`);
}
