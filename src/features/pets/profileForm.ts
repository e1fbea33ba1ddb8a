import { z } from 'zod';

import { nameSchema } from '@/lib/validation';

export const OTHER_SPECIES = 'Other';
const COMMON_SPECIES = ['Dog', 'Cat'];

export const SPECIES_OPTIONS = [...COMMON_SPECIES, OTHER_SPECIES].map((value) => ({ value, label: value }));

export const profileSchema = z
  .object({ petName: nameSchema, speciesOption: z.string(), otherSpecies: z.string() })
  .transform(({ petName, speciesOption, otherSpecies }, context) => {
    if (speciesOption !== OTHER_SPECIES) return { petName, species: speciesOption };
    const { data: species, error } = nameSchema.safeParse(otherSpecies);
    if (species) return { petName, species };
    const message = otherSpecies.trim() ? error?.issues[0]?.message : 'Enter the kind of animal.';
    context.addIssue({ code: 'custom', path: ['otherSpecies'], message });
    return z.NEVER;
  });

/** An empty `species` selects no option. */
export function buildFormValues(petName: string, species: string): z.input<typeof profileSchema> {
  if (!species) return { petName, speciesOption: '', otherSpecies: '' };
  const commonSpecies = COMMON_SPECIES.find((option) => option.toLowerCase() === species.toLowerCase());
  return { petName, speciesOption: commonSpecies ?? OTHER_SPECIES, otherSpecies: commonSpecies ? '' : species };
}
