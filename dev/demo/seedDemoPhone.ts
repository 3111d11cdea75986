import type { Account } from '../../src/api/types';
import { addDemoInspection, type DemoPhone } from './addDemoInspection';
import { DEMO_ADMINISTRATOR_EMAIL, DRAFTS, JUST_ACCEPTED_INSPECTION } from './demoData';

/**
 * Drafts exist only on a phone, and an upload is brief, so the server cannot hold either. They are
 * added when the demo administrator first signs in on this phone.
 */
export function seedPhoneAtDemoSignIn(phone: DemoPhone): void {
  phone.services.session.store.subscribe(({ account }, previous) => {
    if (account?.user.email === DEMO_ADMINISTRATOR_EMAIL && !previous.account) {
      void seedPhoneOnce(phone, account);
    }
  });
}

async function seedPhoneOnce(phone: DemoPhone, { user, station }: Account): Promise<void> {
  const { keyValueStore } = phone.device;
  const key = 'dev-seeded-station-id';
  if (!station || (await keyValueStore.getItem(key)) === station.id) return;
  await keyValueStore.setItem(key, station.id);
  for (const draft of DRAFTS) await addDemoInspection(phone, draft, user);
  if (phone.captureScene) await addDemoInspection(phone, JUST_ACCEPTED_INSPECTION, user);
}
