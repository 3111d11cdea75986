import type { Inspection } from '../domain/inspection';
import { storeInspections } from './inspections';
import { renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

/** Renders the app on a phone that holds `inspections`. Without `routes`, the phone is offline. */
export async function renderInspections(
  inspections: Inspection[],
  { device = createTestDevice(), ...options }: Parameters<typeof renderApp>[0] = {},
) {
  await storeInspections(device, inspections);
  if (!options.routes) device.setConnection('none');
  return renderApp({ ...options, device });
}
