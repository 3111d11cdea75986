import { getSlotPhase, getSlotSide, type Slot } from '../domain/slots';
import type { Translation } from '.';

/** Returns a name such as "Entry, front". */
export function describeSlot(slot: Slot, { inspection }: Translation): string {
  return `${inspection.phases[getSlotPhase(slot)]}, ${inspection.sides[getSlotSide(slot)].toLowerCase()}`;
}
