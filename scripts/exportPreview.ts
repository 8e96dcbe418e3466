import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PROJECT_ROOT = path.join(REPOSITORY_ROOT, 'dev/preview');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist/preview');

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', PROJECT_ROOT],
  // Expo resolves the favicon in app.json against the working directory.
  { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
);

// Expo exports only to a directory inside the project root.
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(path.dirname(OUTPUT_DIRECTORY), { recursive: true });
renameSync(path.join(PROJECT_ROOT, 'dist'), OUTPUT_DIRECTORY);
