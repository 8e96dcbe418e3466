import { spawn, type ChildProcess } from 'node:child_process';
import { resolve } from 'node:path';

import { waitUntil } from './waitUntil';

const REPOSITORY_ROOT = resolve(__dirname, '../../..');

/**
 * The kernel kills the command when this process exits, however it exits, and the command's PID
 * namespace takes every descendant with it. Mounts that the command makes are private.
 */
const SUPERVISOR = 'setpriv --pdeathsig KILL unshare --pid --mount-proc --kill-child'.split(' ');

/** Registers cleanup. The context of a `node:test` test is one. */
export interface CleanupScope {
  after(cleanUp: () => unknown): void;
}

export interface ManagedProcess {
  child: ChildProcess;
  /** Standard output and standard error so far, interleaved. */
  readonly output: string;
  /** Rejects if the process exits before its output matches. */
  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray>;
  /** Resolves to the exit code, or null after a signal. */
  waitForExit(): Promise<number | null>;
  writeLine(line: string): void;
  /** Sends SIGKILL, so the process has no chance to notify its peers. */
  kill(): Promise<void>;
}

export interface ProcessOptions {
  /** Opens a channel for `child.send`. Only for a Node command. */
  hasIpcChannel?: boolean;
  /** Changes the namespaces of `child`, then executes the arguments that follow it. */
  wrapperCommand?: string[];
}

/** Returns the command that runs a TypeScript file, given relative to the repository root. */
export function createNodeCommand(entryFile: string, ...args: string[]): string[] {
  return [process.execPath, '--import', 'tsx', entryFile, ...args];
}

/** Runs `command` in the repository root until it exits or `scope` ends. */
export function startProcess(
  scope: CleanupScope,
  command: string[],
  { hasIpcChannel = false, wrapperCommand = [] }: ProcessOptions = {},
): ManagedProcess {
  const [file, ...args] = [...wrapperCommand, ...SUPERVISOR, ...command];
  const child = spawn(file!, args, {
    cwd: REPOSITORY_ROOT,
    stdio: ['pipe', 'pipe', 'pipe', hasIpcChannel ? 'ipc' : 'ignore'],
  });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout!, child.stderr!]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  child.on('error', (error) => (output += error.message));
  child.on('close', () => (hasExited = true));

  const describeOutput = (): string => `\`${command.join(' ')}\`, which printed:\n${output}`;

  async function waitForExit(): Promise<number | null> {
    await waitUntil(
      () => hasExited,
      () => `the exit of ${describeOutput()}`,
    );
    return child.exitCode;
  }

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await waitForExit();
  }

  scope.after(kill);
  return {
    child,
    get output() {
      return output;
    },
    async waitForOutput(pattern) {
      const describe = (): string => `${pattern} from ${describeOutput()}`;
      await waitUntil(() => hasExited || pattern.test(output), describe);
      const match = output.match(pattern);
      if (!match) throw new Error(`The process exited before ${describe()}`);
      return match;
    },
    waitForExit,
    writeLine: (line) => child.stdin!.write(`${line}\n`),
    kill,
  };
}
