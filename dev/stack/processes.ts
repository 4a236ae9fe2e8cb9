import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { StartupError } from './prerequisites';

const LOG_DIRECTORY = 'output/logs';

export interface Command {
  /** Names the process in messages, and its log file. */
  name: string;
  program: string;
  arguments: string[];
  variables: Record<string, string>;
  /** Matches the output that says that the process has started. */
  readyPattern: RegExp;
}

export interface RunningProcess {
  /** Rejects if the process exits before it has started. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

/**
 * Starts `command` in its own process group, which only `stop` signals. The Firebase CLI leaves its
 * emulators running when it gets a second SIGINT, as it would from the terminal or a supervisor.
 */
export function startProcess(command: Command): RunningProcess {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${command.name}.log`;
  const log = createWriteStream(logPath);
  const child = spawn(command.program, command.arguments, {
    detached: true,
    env: { ...process.env, ...command.variables, FORCE_COLOR: '0' },
  });
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = once(child, 'close');
  const ready = new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      if (command.readyPattern.test(String(chunk))) {
        resolve();
      }
    });
    child.on('exit', () =>
      reject(new StartupError(`${command.name} exited during start-up; see ${logPath}.`)),
    );
  });

  let isStopping = false;
  async function stop(): Promise<void> {
    if (child.pid && child.exitCode === null && child.signalCode === null && !isStopping) {
      isStopping = true;
      process.kill(-child.pid, 'SIGINT');
    }
    await exited;
  }
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(eventName, () => void stop());
  }
  return { ready, exited, stop };
}
