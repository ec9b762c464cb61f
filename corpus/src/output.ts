import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

const STAMP_FILE_NAME = '.input-hash';

export function hashFiles(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(readFileSync(path));
  return hash.digest('hex');
}

export function isOutputCurrent(outputDirectory: string, inputHash: string): boolean {
  const stampPath = join(outputDirectory, STAMP_FILE_NAME);
  return existsSync(stampPath) && readFileSync(stampPath, 'utf8') === inputHash;
}

/** Writes to a staging directory and renames it, so that no reader sees a partial build. */
export function writeOutput(
  outputDirectory: string,
  files: Record<string, unknown>,
  inputHash: string,
): void {
  const temporaryDirectory = mkdtempSync(join(dirname(outputDirectory), '.build-'));
  const stagingDirectory = join(temporaryDirectory, 'next');
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      const path = join(stagingDirectory, relativePath);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, JSON.stringify(content));
    }
    writeFileSync(join(stagingDirectory, STAMP_FILE_NAME), inputHash);
    if (existsSync(outputDirectory))
      renameSync(outputDirectory, join(temporaryDirectory, 'previous'));
    renameSync(stagingDirectory, outputDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
