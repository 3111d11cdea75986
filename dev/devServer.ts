import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export type BuildProfile = 'debug' | 'release';

export interface DevServerOptions {
  profile: BuildProfile;
  component: 'api' | 'fakes';
  port: number;
  dataDirectory: string;
  /** More command-line arguments. The API needs `--database-url` and `--fakes-url`. */
  arguments?: string[];
  /** Server settings, such as `DATABASE_POOL_SIZE` or `RUST_LOG`. */
  environment?: Record<string, string>;
}

export function buildDevServer(profile: BuildProfile): void {
  const profileFlags = profile === 'release' ? ['--release'] : [];
  execFileSync('cargo', ['build', '--quiet', '--workspace', '--bins', ...profileFlags], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

export function getBinaryPath(profile: BuildProfile, name: string): string {
  return path.join(SERVER_DIRECTORY, 'target', profile, name);
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** One `rakurs-dev` process. It can be started again after a stop, and ends when Node exits. */
export class DevServer {
  readonly url: string;
  private child: ChildProcess | null = null;

  constructor(private readonly options: DevServerOptions) {
    this.url = `http://127.0.0.1:${options.port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves when the process answers requests. */
  async start(): Promise<void> {
    const { profile, component, port, dataDirectory, environment } = this.options;
    // `--port` is always the API's port, and the fakes listen on the next one.
    const apiPort = component === 'fakes' ? port - 1 : port;
    // The fakes print every mail, which a caller reads from the mailbox instead.
    const stdout = component === 'fakes' ? 'ignore' : 'inherit';
    const child = spawn(
      getBinaryPath(profile, 'rakurs-dev'),
      [
        `--only=${component}`,
        `--port=${apiPort}`,
        `--data-directory=${dataDirectory}`,
        ...(this.options.arguments ?? []),
      ],
      { env: { ...process.env, ...environment }, stdio: ['ignore', stdout, 'inherit'] },
    );
    const killChild = (): void => void child.kill('SIGKILL');
    // First, so that a caller's own exit handler can delete the process's files.
    process.prependListener('exit', killChild);
    child.on('exit', () => {
      process.off('exit', killChild);
      this.child = null;
    });
    this.child = child;
    await this.waitUntilResponding();
  }

  /** SIGTERM shuts down gracefully; SIGKILL simulates a crash. */
  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  private async waitUntilResponding(): Promise<void> {
    const signal = AbortSignal.timeout(START_TIMEOUT_MS);
    while (this.child && !signal.aborted) {
      if (await fetch(this.url, { method: 'HEAD', signal }).catch(() => null)) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`rakurs-dev --only=${this.options.component} did not start on ${this.url}`);
  }
}
