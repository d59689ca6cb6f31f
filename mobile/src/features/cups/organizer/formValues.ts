import { z } from 'zod';

import { nameSchema } from '@/utils/nameSchema';

import type { CupSettings } from '../types';

/** The server's preview validates the numbers, so the rules are not repeated here. */
export const cupFormSchema = z.object({
  name: nameSchema,
  categoryId: z.string(),
  admitAfterMatchday: z.number(),
  groupCount: z.number(),
  groupSize: z.number(),
  qualifiersPerGroup: z.number(),
});

export type CupFormValues = z.infer<typeof cupFormSchema>;

export function buildCupSettings(values: CupFormValues): CupSettings {
  const { categoryId, admitAfterMatchday, groupCount, groupSize, qualifiersPerGroup } = values;
  const admitTopN = groupCount * groupSize;
  return { categoryId, admitAfterMatchday, admitTopN, groupCount, groupSize, qualifiersPerGroup };
}
