import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Cluster } from './Cluster';
import type { FaultCounter } from './FaultCounter';
import type { Random } from './Random';

/** Beyond the phone's and the server's timeouts, so that some data arrives after a retry. */
const MAX_STALL_MS = 9000;
const JPEG_END_MARKER = Buffer.of(0xff, 0xd9);

/** Starts a TCP load balancer for the API processes that behaves like a weak link. Returns its URL. */
export async function startFaultyProxy(
  cluster: Cluster,
  faultCounter: FaultCounter,
  random: Random,
): Promise<string> {
  async function forwardRequests(phone: Socket, server: Socket): Promise<void> {
    for await (const chunk of phone as AsyncIterable<Buffer>) {
      const isEndOfPhoto = chunk.length > 2 && chunk.subarray(-2).equals(JPEG_END_MARKER);
      if (isEndOfPhoto && faultCounter.drawFault('network.corruptByte', 0.02, random))
        chunk[chunk.length - 3]! ^= 0xff;

      const isCut = faultCounter.drawFault('network.cut', 0.04, random);
      if (!isCut && !faultCounter.drawFault('network.stall', 0.01, random)) {
        server.write(chunk);
        continue;
      }
      const splitIndex = random.drawInteger(0, chunk.length - 1);
      server.write(chunk.subarray(0, splitIndex));
      if (isCut) return;
      await sleep(random.drawInteger(0, MAX_STALL_MS));
      server.write(chunk.subarray(splitIndex));
    }
  }

  async function forwardResponses(server: Socket, phone: Socket): Promise<void> {
    for await (const chunk of server) {
      if (faultCounter.drawFault('network.dropResponse', 0.03, random)) return;
      if (faultCounter.drawFault('network.delayResponse', 0.02, random))
        await sleep(random.drawInteger(0, MAX_STALL_MS / 3));
      phone.write(chunk);
    }
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    const { hostname, port } = new URL(random.pickItem(cluster.apiServers).url);
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    // A broken socket ends its loop, which closes the other one.
    const ignoreError = (): void => {};
    phone.on('error', ignoreError);
    server.on('error', ignoreError);
    void forwardRequests(phone, server)
      .catch(ignoreError)
      .then(() => server.end());
    void forwardResponses(server, phone)
      .catch(ignoreError)
      .then(() => phone.end());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
