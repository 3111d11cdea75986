export const PHASES = ['entry', 'exit'] as const;
export type Phase = (typeof PHASES)[number];

const VEHICLE_SIDES = ['front', 'rear', 'left', 'right'] as const;
export type VehicleSide = (typeof VEHICLE_SIDES)[number];

/** The eight photos of an inspection, in shooting order. */
export const SLOTS = [
  'entry-1',
  'entry-2',
  'entry-3',
  'entry-4',
  'exit-1',
  'exit-2',
  'exit-3',
  'exit-4',
] as const;
export type Slot = (typeof SLOTS)[number];

export function getSlotPhase(slot: Slot): Phase {
  return slot.startsWith('entry') ? 'entry' : 'exit';
}

/** Returns the slot's position within its phase, from 1 to 4. */
export function getSlotNumber(slot: Slot): number {
  return Number(slot.at(-1));
}

export function getSlotSide(slot: Slot): VehicleSide {
  return VEHICLE_SIDES[getSlotNumber(slot) - 1]!;
}

export function listPhaseSlots(phase: Phase): Slot[] {
  return SLOTS.filter((slot) => getSlotPhase(slot) === phase);
}

export function parseSlot(value: string | undefined): Slot | undefined {
  return SLOTS.find((slot) => slot === value);
}
