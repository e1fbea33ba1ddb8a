import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema, phoneSchema } from '@/lib/validation';

import { imeiSchema } from './imei';

export const bindSchema = z.object({
  type: z.enum(['vehicle', 'watch', 'pet']),
  imei: imeiSchema,
  name: nameSchema,
  simNumber: phoneSchema,
});

export type BindValues = z.output<typeof bindSchema>;
export type BindForm = UseFormReturn<z.input<typeof bindSchema>, unknown, BindValues>;

export const BIND_STEP_COUNT = 3;
