import * as fc from 'fast-check';

import { type Slot, SLOTS } from '../../domain/slots';
import { captureDraft, keepPhoto } from '../../testing/inspections';
import { createProblemResponse } from '../../testing/stubServer';
import { MINUTE_MS, TestPhone, UPLOAD_ROUTE, UPSERT_ROUTE } from '../../testing/TestPhone';

interface Scenario {
  phone: TestPhone;
  id: string;
  /** The ID of the last photo kept in each slot. */
  keptIds: Map<Slot, string>;
  isAccepted: boolean;
}

const respondWithServerError = () => createProblemResponse(500, 'internal');

const EVENTS = {
  async accept(scenario) {
    await scenario.phone.services.editor.acceptInspection(scenario.id);
    scenario.isAccepted = true;
  },
  async retake({ phone, id, keptIds }, slot) {
    keptIds.set(slot, (await keepPhoto(phone.services, id, slot)).id);
  },
  retry: ({ phone, id }) => phone.services.editor.retryInspection(id),
  disconnect: ({ phone }) => phone.setConnection('none'),
  connect: ({ phone }) => phone.setConnection('wifi'),
  failUpserts: ({ phone }) => (phone.routes[UPSERT_ROUTE] = respondWithServerError),
  failUploads: ({ phone }) => (phone.routes[UPLOAD_ROUTE] = respondWithServerError),
  stallUpserts: ({ phone }) => phone.deferResponses(UPSERT_ROUTE),
  stallUploads: ({ phone }) => phone.deferResponses(UPLOAD_ROUTE),
  restoreServer: ({ phone }) => phone.restoreRoutes(),
  wait: ({ phone }) => phone.advanceTime(16 * MINUTE_MS),
  deliver: ({ phone, id }) =>
    phone.server.inspections.get(id)?.acceptedAt && phone.deliverPhotos(id),
  loseServerBytes({ phone, id }, slot) {
    const photo = phone.server.inspections.get(id)?.photos.find((other) => other.slot === slot);
    if (photo?.state === 'stored')
      phone.server.updatePhoto(id, slot, { state: 'receiving', receivedBytes: 0 });
  },
  async restart({ phone }) {
    await phone.restart();
    await phone.synchronize();
  },
  async restartFromRecoveryRecord({ phone, id }) {
    await phone.device.keyValueStore.removeItem(`inspection:${id}`);
    await phone.restart();
    await phone.synchronize();
  },
} satisfies Record<string, (scenario: Scenario, slot: Slot) => unknown>;

const eventsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...(Object.keys(EVENTS) as (keyof typeof EVENTS)[])),
    fc.constantFrom(...SLOTS.slice(0, 2)),
  ),
  { minLength: 10, maxLength: 25 },
);

/** Calls `afterEvent` after each event of many seeded sequences, and `atEnd` after each sequence. */
function checkSequences(checks: {
  afterEvent?: (scenario: Scenario) => unknown;
  atEnd?: (scenario: Scenario) => unknown;
}) {
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const phone = await TestPhone.start();
    const id = await captureDraft(phone.services, SLOTS.length);
    const keptIds = new Map(SLOTS.map((slot) => [slot, phone.getPhoto(id, slot).id]));
    const scenario = { phone, id, keptIds, isAccepted: false };
    for (const [name, slot] of events) {
      await EVENTS[name](scenario, slot);
      await phone.advanceTime();
      await checks.afterEvent?.(scenario);
    }
    await checks.atEnd?.(scenario);
  });
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

function listDeliveredIds({ phone, id }: Scenario) {
  const photos = phone.server.inspections.get(id)?.photos ?? [];
  return photos.filter(({ state }) => state === 'delivered').map((photo) => photo.id);
}

test('the status is draft until Accept, and uploaded only when the drive has every kept photo', () =>
  checkSequences({
    afterEvent(scenario) {
      const status = scenario.phone.getStatus(scenario.id);
      expect(status === 'draft').toBe(!scenario.isAccepted);
      if (status === 'uploaded')
        expect(listDeliveredIds(scenario)).toEqual([...scenario.keptIds.values()]);
    },
  }));

test("no event deletes or replaces a slot's last kept photo", () =>
  checkSequences({
    afterEvent({ phone, id, keptIds }) {
      const { photos } = phone.getInspection(id);
      const intactPhotos = photos.filter((photo) =>
        phone.services.photoFiles.hasExpectedSize(photo),
      );
      expect(intactPhotos.map((photo) => photo.id)).toEqual([...keptIds.values()]);
    },
  }));

test('an accepted inspection is uploaded without Retry once the failures end', () =>
  checkSequences({
    async atEnd(scenario) {
      const { phone, id, keptIds } = scenario;
      if (!scenario.isAccepted) await EVENTS.accept(scenario);
      phone.restoreRoutes();
      await phone.setConnection('wifi');
      await phone.advanceTime(60 * MINUTE_MS);
      await phone.deliverPhotos(id);

      expect(listDeliveredIds(scenario)).toEqual([...keptIds.values()]);
      expect(phone.getStatus(id)).toBe('uploaded');
    },
  }));
