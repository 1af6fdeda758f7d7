import { execa, type ExecaChildProcess, type Options } from 'execa';

export interface RunningServer {
  /** Rejects when the server's process exits. */
  failure: Promise<never>;
}

const runningProcesses = new Set<ExecaChildProcess>();

/** Starts a child process that `stopProcesses` ends. Its promise resolves on any exit code. */
export function startProcess(file: string, args: string[], options?: Options): ExecaChildProcess {
  const child = execa(file, args, {
    preferLocal: true,
    reject: false,
    buffer: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

/** Signals each running child process once and waits until all have exited. */
export async function stopProcesses(): Promise<void> {
  for (const child of runningProcesses) {
    if (!child.killed) child.kill('SIGINT');
  }
  await Promise.all(runningProcesses);
}

/** Rejects when `child` exits, for a process that is expected to keep running. */
export async function rejectOnExit(child: ExecaChildProcess, name: string): Promise<never> {
  const { exitCode, signal } = await child;
  throw new Error(`${name} exited unexpectedly (${signal ?? `exit code ${exitCode}`}).`);
}
