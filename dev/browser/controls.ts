import type { Device } from '../../src/device/types';
import type { DraftDetails } from '../../src/domain/inspectionChanges';
import { SLOTS } from '../../src/domain/slots';
import type { Services } from '../../src/services/Services';
import { captureImage, getSceneUrl } from './captureImage';
import { setConditions } from './conditions';

interface InspectionOptions extends DraftDetails {
  /** The number of photos of a draft, or `accepted`. */
  stage: number | 'accepted';
}

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    rakurs: {
      device: Device;
      services: Services;
      setConditions: typeof setConditions;
      addInspection(options: InspectionOptions): Promise<string>;
    };
  }
}

export function exposeControls(device: Device, services: Services): void {
  window.rakurs = {
    device,
    services,
    setConditions,
    addInspection: (options) => addInspection(services, options),
  };
}

async function addInspection(
  services: Services,
  { stage, ...details }: InspectionOptions,
): Promise<string> {
  const { editor, repository } = services;
  await services.loadStoredState();
  const id = await editor.startInspection(details);
  const draft = repository.getInspections().get(id)!;
  for (const slot of stage === 'accepted' ? SLOTS : SLOTS.slice(0, stage)) {
    const picture = await editor.capturePicture(draft, () =>
      captureImage(getSceneUrl(draft.plate, slot)),
    );
    await editor.keepPicture(id, slot, picture);
  }
  if (stage === 'accepted') await editor.acceptInspection(id);
  return id;
}
