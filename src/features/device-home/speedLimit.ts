import { z } from 'zod';

import { convertToKm, formatQuantity, getSpeedQuantity, type Units } from '@/lib/units';

const MIN_LIMIT_KMH = 30;
const MAX_LIMIT_KMH = 200;

/** Returns the schema of a speed limit that is typed in `units`. Its output is in km/h. */
export function createSpeedLimitSchema(units: Units): z.ZodType<number, string> {
  const [min, max] = [getSpeedQuantity(MIN_LIMIT_KMH, units), getSpeedQuantity(MAX_LIMIT_KMH, units)];
  const message = `Enter a speed from ${min.value} to ${formatQuantity(max)}.`;
  return z
    .string()
    .transform((text) => Math.round(convertToKm(Number(text.replace(',', '.')), units)))
    .pipe(z.number(message).min(MIN_LIMIT_KMH, message).max(MAX_LIMIT_KMH, message));
}
