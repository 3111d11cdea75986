import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getDatabaseUrl } from '../dev/databaseUrl';
import { DevServer, findFreePort } from '../dev/devServer';
import type { DevServerUrls } from '../dev/logins';

const DATABASE_NAME = `rakurs_faults_${process.pid}`;
const DATABASE_URL = getDatabaseUrl(DATABASE_NAME);
const PSQL_FLAGS = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '--command'];
const SERVER_SETTINGS = {
  DATABASE_POOL_SIZE: '5',
  DRIVE_TIMEOUT_SECONDS: '2',
  UPLOAD_IDLE_TIMEOUT_SECONDS: '7',
  RUST_LOG: process.env.RUST_LOG ?? 'off',
};

/** Two API processes that share a new database and a photo directory, and the fakes' process. */
export class Cluster {
  /** The API processes that are running now; never empty after `start`. */
  readonly apiServers: DevServer[] = [];

  private constructor(
    readonly dataDirectory: string,
    private readonly fakes: DevServer,
  ) {}

  /** The processes, the database and the files are removed when Node exits. */
  static async start(): Promise<Cluster> {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'rakurs-faults-'));
    process.on('exit', () => {
      const dropStatement = `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`;
      spawnSync('psql', [...PSQL_FLAGS, dropStatement, getDatabaseUrl('postgres')]);
      rmSync(dataDirectory, { recursive: true });
    });
    const port = await findFreePort();
    const fakes = new DevServer({ profile: 'debug', component: 'fakes', port, dataDirectory });
    await fakes.start();
    const cluster = new Cluster(dataDirectory, fakes);
    await cluster.startApiServer('--reset-database');
    await cluster.startApiServer();
    return cluster;
  }

  /** Returns addresses that bypass the faulty proxy. */
  getUrls(): DevServerUrls {
    return { apiUrl: this.apiServers[0]!.url, fakesUrl: this.fakes.url };
  }

  /** Kills the older API process with SIGKILL, and starts a replacement. */
  async killApiServer(): Promise<void> {
    await this.apiServers.shift()!.stop('SIGKILL');
    await this.startApiServer();
  }

  /** Returns one string per row. */
  async executeSql(sql: string): Promise<string[]> {
    const { stdout } = await promisify(execFile)('psql', [...PSQL_FLAGS, sql, DATABASE_URL]);
    return stdout.split('\n').filter(Boolean);
  }

  private async startApiServer(...flags: string[]): Promise<void> {
    const server = new DevServer({
      profile: 'debug',
      component: 'api',
      port: await findFreePort(),
      dataDirectory: this.dataDirectory,
      arguments: [`--database-url=${DATABASE_URL}`, `--fakes-url=${this.fakes.url}`, ...flags],
      environment: SERVER_SETTINGS,
    });
    await server.start();
    this.apiServers.push(server);
  }
}
