import { createHash } from 'node:crypto';

import { createMemoryDevice, webCrypto } from '../../dev/memory/memoryDevice';
import type { Account } from '../api/types';
import type { Connection } from '../device/types';
import { findPhoto } from '../domain/inspection';
import type { Slot } from '../domain/slots';
import { getInspectionDelay, getInspectionStatus } from '../domain/status';
import { Services } from '../services/Services';
import { buildAccount } from './accounts';
import { InspectionServer } from './InspectionServer';
import { type Routes, stubServer } from './stubServer';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const UPSERT_ROUTE = 'PUT /inspections/*';
export const UPLOAD_ROUTE = 'POST /inspections/*/photos/*';

/** Web Crypto hashes on another thread, which fake timers do not wait for. */
async function computeSha256(bytes: Uint8Array) {
  return Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer;
}

/** The services with no screen, on fake timers, against an `InspectionServer`. */
export class TestPhone {
  readonly server = new InspectionServer();
  /** A test injects a failure by replacing an entry. */
  readonly routes: Routes = { ...this.server.routes };
  readonly requestLog = stubServer(this.routes);
  readonly device = {
    ...createMemoryDevice('https://api.example.com'),
    crypto: { ...webCrypto, computeSha256 },
  };
  services = new Services(this.device);

  /** Returns a signed-in phone whose queue is running. */
  static async start(connection: Connection = 'wifi') {
    jest.useFakeTimers();
    const phone = new TestPhone();
    await phone.signIn(buildAccount());
    await phone.setConnection(connection);
    return phone;
  }

  async signIn(account: Account) {
    this.routes['GET /account'] = () => account;
    await this.services.session.signIn(`token-${account.user.id}`, account);
  }

  /** Replaces the services with new ones that have loaded the storage, and have not synchronized. */
  async restart() {
    this.services.queue.stop();
    await this.advanceTime();
    this.services = new Services(this.device);
    await this.services.loadStoredState();
  }

  /** Also synchronizes, as the app does when the network changes. */
  async setConnection(connection: Connection) {
    this.device.setConnection(connection);
    await this.synchronize();
  }

  /** Returns when nothing more can happen without time passing. */
  async synchronize() {
    void this.services.synchronize();
    await this.advanceTime();
  }

  async advanceTime(durationMs = 0) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  /** The drive confirms what the server has, and the phone learns of it. */
  async deliverPhotos(id: string) {
    await this.advanceTime();
    this.server.deliverPhotos(id);
    await this.synchronize();
  }

  restoreRoutes() {
    Object.assign(this.routes, this.server.routes);
  }

  /** The server applies requests to `route`, but responds only after the returned function is called. */
  deferResponses(route: string) {
    const handleRequest = this.routes[route]!;
    const resolvers: (() => void)[] = [];
    this.routes[route] = async (request) => {
      const response = await handleRequest(request);
      await new Promise<void>((resolve) => resolvers.push(resolve));
      return response;
    };
    return async () => {
      this.routes[route] = handleRequest;
      resolvers.forEach((resolve) => resolve());
      await this.advanceTime();
    };
  }

  async clearAsyncStorage() {
    const { keyValueStore } = this.device;
    await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
  }

  listPhotoFiles() {
    return this.device.files.listFileNames('photos');
  }

  /** Returns the IDs of the inspection's current photos that the server has in full. */
  listReceivedPhotoIds(id: string) {
    const photos = this.server.inspections.get(id)?.photos ?? [];
    return photos.filter(({ state }) => state !== 'receiving').map((photo) => photo.id);
  }

  getInspection(id: string) {
    return this.services.repository.getInspections().get(id)!;
  }

  getPhoto(id: string, slot: Slot) {
    return findPhoto(this.getInspection(id), slot)!;
  }

  getStatus(id: string) {
    return getInspectionStatus(this.getInspection(id), this.getConditions());
  }

  getDelay(id: string) {
    return getInspectionDelay(this.getInspection(id), this.getConditions());
  }

  private getConditions() {
    return { hold: this.services.queue.store.getState().hold, hasCloudLink: true };
  }
}
