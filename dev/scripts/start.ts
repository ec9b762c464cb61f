// `npm run dev`: checks the prerequisites, then runs the API, the job worker and Expo until Ctrl-C.
import { spawn, spawnSync, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const HEALTH_URL = 'http://127.0.0.1:8000/health';
const HEALTH_POLL_MS = 250;
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill('SIGTERM');
}

/** When one process ends, the others end too. */
function startProcess(
  directory: string,
  command: string,
  args: string[],
  stdio: StdioOptions,
): ChildProcess {
  const child = spawn(command, args, {
    cwd: directory,
    stdio,
    env: { ...process.env, PORT: undefined },
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

/** Returns false when `api` exits first; it has then printed the reason. */
async function waitUntilHealthy(api: ChildProcess): Promise<boolean> {
  while (api.exitCode === null && api.signalCode === null) {
    if (
      await fetch(HEALTH_URL).then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return true;
    await sleep(HEALTH_POLL_MS);
  }
  return false;
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON_PATH) || spawnSync(PYTHON_PATH, ['-c', 'import fastapi']).status !== 0) {
    console.error(`The server's Python environment is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  const corpusBuild = spawnSync('npm', ['run', '--silent', 'build', '-w', 'corpus'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (corpusBuild.status !== 0) process.exit(1);

  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  const outputOnly: StdioOptions = ['ignore', 'inherit', 'inherit'];
  if (
    !(await waitUntilHealthy(
      startProcess(SERVER_DIRECTORY, PYTHON_PATH, ['-m', 'dev'], outputOnly),
    ))
  )
    return;
  startProcess(SERVER_DIRECTORY, PYTHON_PATH, ['-m', 'dev.worker'], outputOnly);
  // Expo gets the terminal, for its QR code and keyboard commands.
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--go', '--port', '8081'];
  startProcess(path.join(ROOT_DIRECTORY, 'dev'), process.execPath, expoArguments, 'inherit');
}

void startDevelopment();
