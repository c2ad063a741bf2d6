import {
  formatMinuteOfDay,
  SLOT_MINUTES,
  type SlotAvailability,
} from '@lendcrate/domain';

/** 00:00 to 24:00. */
export const SLOT_BOUNDARIES = Array.from(
  {length: (24 * 60) / SLOT_MINUTES + 1},
  (_, index) => formatMinuteOfDay(index * SLOT_MINUTES),
);

/** Joins consecutive slots that have the same availableQty. */
export function mergeSlots(slots: SlotAvailability[]): SlotAvailability[] {
  const mergedSlots: SlotAvailability[] = [];
  for (const slot of slots) {
    const previous = mergedSlots.at(-1);
    if (previous?.availableQty === slot.availableQty) {
      previous.endTime = slot.endTime;
    } else {
      mergedSlots.push({...slot});
    }
  }
  return mergedSlots;
}
