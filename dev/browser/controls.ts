import type { Device } from '../../src/device/types';
import type { Services } from '../../src/services/Services';
import { setConditions } from './conditions';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    rakurs: { device: Device; services: Services; setConditions: typeof setConditions };
  }
}

export function exposeControls(device: Device, services: Services): void {
  window.rakurs = { device, services, setConditions };
}
