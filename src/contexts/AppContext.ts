import { createContext, use } from 'react';

import type { Device } from '../device/types';
import type { Services } from '../services/Services';

export interface AppDependencies {
  device: Device;
  services: Services;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useDevice(): Device {
  return use(AppContext)!.device;
}

export function useServices(): Services {
  return use(AppContext)!.services;
}
