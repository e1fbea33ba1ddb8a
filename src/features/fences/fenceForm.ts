import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { nameSchema, weekdaysSchema } from '@/lib/validation';

import { serializeOutline, type Fence, type Outline } from './outline';
import { isAllDay } from './wording';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const ALL_DAY = { start: '00:00', end: '00:00' };

export const fenceFormSchema = z.object({
  name: nameSchema,
  onEnter: z.boolean(),
  onExit: z.boolean(),
  days: weekdaysSchema,
  hours: z.object({ start: z.string(), end: z.string() }),
});

export type FenceFormValues = z.infer<typeof fenceFormSchema>;

export function getFormValues(fence?: Fence): FenceFormValues {
  const { name = '', onEnter = false, onExit = true, schedule } = fence ?? {};
  const { days, start, end } = schedule ?? { days: EVERY_DAY, ...ALL_DAY };
  return { name, onEnter, onExit, days, hours: { start, end } };
}

export function buildFenceRequest(
  { days, hours, ...fields }: FenceFormValues,
  outline: Outline,
): Schemas['FenceCreate'] {
  const isAlwaysActive = days.length === EVERY_DAY.length && isAllDay(hours);
  return { ...fields, ...serializeOutline(outline), schedule: isAlwaysActive ? null : { days, ...hours } };
}
