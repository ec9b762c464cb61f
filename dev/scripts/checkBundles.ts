// Exports the production bundles for iOS and Android, and fails when one holds development code
// or a font that the app does not load.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const FORBIDDEN_SOURCE = /^\/dev\/|corpus\/build\/reference\/|\.test\.tsx?$|react-native-web\//;
const FONT_FILE = /\.(otf|ttc|ttf|woff2?)$/;
const FONT_ASSETS_PATH = path.join(MOBILE_DIRECTORY, 'src/theme/fontAssets.ts');

function listSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/mobile/index.ts'))
    throw new Error(`${sourceMapPath} does not list /mobile/index.ts.`);
  return sources;
}

/** Metro lists an asset among the sources. A font file has the name under which it is imported. */
function listUnusedFonts(sources: string[]): string[] {
  const fonts = sources.filter((source) => FONT_FILE.test(source));
  if (fonts.length === 0) throw new Error('The source map lists no font.');
  const identifiers = new Set(readFileSync(FONT_ASSETS_PATH, 'utf8').match(/\w+/g));
  return fonts.filter((font) => !identifiers.has(path.parse(font).name));
}

// The Hermes compiler that npm provides for Linux runs on x86-64 only.
const bytecodeArguments =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecodeArguments,
  ],
  {
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  },
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`${directory} holds no source map.`);
  const sourceMapPath = path.join(directory, sourceMapName);
  const sources = listSources(sourceMapPath);
  const forbiddenSources = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    ...listUnusedFonts(sources),
  ];
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `The ${platform} bundle (${megabytes.toFixed(1)} MB) holds no development code or unused font.`,
  );
}
