import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const PG_ISREADY_NO_RESPONSE = 2;

/** The server reports this too, but only after its first build, which takes minutes. */
export function assertPostgresResponds(databaseUrl: string): void {
  if (spawnSync('pg_isready', ['--dbname', databaseUrl]).status === PG_ISREADY_NO_RESPONSE) {
    throw new Error('PostgreSQL does not respond: start it, or set DATABASE_URL');
  }
}

export async function assertPortsAreFree(firstPort: number): Promise<void> {
  for (const port of [firstPort, firstPort + 1, firstPort + 2]) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch(() => {
      throw new Error(
        `port ${port} is in use: pass another first port, as in "npm run dev -- --port 9081"`,
      );
    });
    await once(server.close(), 'close');
  }
}
