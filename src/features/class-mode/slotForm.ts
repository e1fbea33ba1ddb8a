import { z } from 'zod';

import { formatScheduleRange, formatWeekdays } from '@/lib/time';
import { weekdaysSchema } from '@/lib/validation';

import { findOverlap, type Period } from './schedule';

export const MAX_SLOT_COUNT = 4;

export const ERROR_TEXTS = {
  class_slot_limit: `You can save up to ${MAX_SLOT_COUNT} class times. Delete one to add another.`,
  class_slot_overlap: 'This overlaps another class time.',
};

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const MORNING: Period = { days: SCHOOL_DAYS, start: '08:00', end: '12:00' };
const SUGGESTIONS: Period[] = [
  MORNING,
  { days: SCHOOL_DAYS, start: '13:00', end: '15:00' },
  { days: SCHOOL_DAYS, start: '16:00', end: '17:00' },
  { days: [6], start: '09:00', end: '12:00' },
];

/** Returns the initial values of a new slot: a usual class time that is still free. */
export function suggestPeriod(slots: readonly Period[]): Period {
  return SUGGESTIONS.find((period) => !findOverlap(period, slots)) ?? MORNING;
}

export function createSlotSchema(otherSlots: readonly Period[]): z.ZodType<Period, Period> {
  return z.object({ days: weekdaysSchema, start: z.string(), end: z.string() }).superRefine((period, context) => {
    const overlap = findOverlap(period, otherSlots);
    if (period.end <= period.start) {
      context.addIssue({ code: 'custom', path: ['end'], message: 'The end must be later than the start.' });
    } else if (overlap) {
      const message = `This overlaps ${formatScheduleRange(overlap)}, ${formatWeekdays(overlap.days)}.`;
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
  });
}
