import type { Href } from 'expo-router';

import type { Slot } from '../../domain/slots';

export function getCardRoute(id: string): Href {
  return { pathname: '/inspections/[id]', params: { id } };
}

export function getCaptureRoute(id: string, slot: Slot): Href {
  return { pathname: '/inspections/[id]/capture', params: { id, slot } };
}

export function getViewerRoute(id: string, slot: Slot): Href {
  return { pathname: '/inspections/[id]/viewer', params: { id, slot } };
}
