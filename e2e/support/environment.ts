import { execFileSync } from 'node:child_process';
import path from 'node:path';

// A second checkout on the same machine sets E2E_PORT_OFFSET to get ports and a database of its own.
const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 0);

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const API_PORT = 8200 + PORT_OFFSET;
export const WEB_PORT = 8300 + PORT_OFFSET;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

/** Returns DATABASE_URL with the database name replaced, so tests never touch development data. */
export function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///manhal_dev');
  url.pathname = `/manhal_e2e_${PORT_OFFSET}`;
  return url.href;
}

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = 'command -v chromium || command -v chromium-browser || true';
  const executablePath = execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
