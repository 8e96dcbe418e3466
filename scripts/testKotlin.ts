import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listFiles } from './listFiles';

const RUNNER_PATH = 'scripts/KotlinTestRunner.kt';
/** The Kotlin version of the Android build. */
const LANGUAGE_VERSION = '2.1';

/** Returns the command's standard error, and passes its standard output through. */
function runCommand(command: string, args: string[]): string {
  const { error, status, stderr } = spawnSync(command, args, {
    stdio: ['ignore', 'inherit', 'pipe'],
    encoding: 'utf8',
  });
  if (error) throw new Error(`Could not start ${command}, which must be on PATH: ${error.message}`);
  if (status !== 0) throw new Error(`${stderr}${command} exited with status ${status}`);
  return stderr;
}

/** Launchers are often symbolic links or wrappers, so the compiler is asked for its own directory. */
function findKotlinTestJar(): string {
  const output = runCommand('kotlinc', ['-verbose', '-version']);
  const kotlinHome = /Kotlin home directory (.+)/.exec(output)?.[1];
  if (!kotlinHome) throw new Error(`kotlinc did not report its home directory: ${output}`);
  return path.join(kotlinHome, 'lib/kotlin-test.jar');
}

function getClassName(testPath: string): string {
  const packageName = /^package (\S+)/m.exec(readFileSync(testPath, 'utf8'))?.[1];
  return `${packageName}.${path.basename(testPath, '.kt')}`;
}

/** Compiles and tests each module's `core` package, which has no Android dependency. */
function runJvmTests(outputDirectory: string): void {
  const sourcePaths = listFiles('modules', /\/(core|tests)\/\w+\.kt$/);
  const classNames = sourcePaths.filter((file) => file.endsWith('Test.kt')).map(getClassName);
  const kotlinTestJar = findKotlinTestJar();
  const outputJar = path.join(outputDirectory, 'tests.jar');

  runCommand('kotlinc', [
    ...['-language-version', LANGUAGE_VERSION, '-Xsuppress-version-warnings', '-Werror'],
    ...['-classpath', kotlinTestJar, '-include-runtime', '-d', outputJar],
    ...sourcePaths,
    RUNNER_PATH,
  ]);
  const classpath = [outputJar, kotlinTestJar].join(path.delimiter);
  runCommand('java', ['-classpath', classpath, 'KotlinTestRunnerKt', ...classNames]);
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'sparepane-kotlin-'));
try {
  runJvmTests(outputDirectory);
  // ktlint also parses the Android-dependent files, so it finds their syntax errors.
  runCommand('ktlint', [
    '--relative',
    'modules/**/*.kt',
    '!modules/*/android/build/**',
    RUNNER_PATH,
  ]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
