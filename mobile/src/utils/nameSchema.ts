import { z } from 'zod';

import { i18n } from '@/i18n';

export const MAX_NAME_LENGTH = 40;

/** The name of a league, team, category or cup. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.trim().replace(/\s+/g, ' '))
  .min(1, i18n.t('common.fields.nameRequired'))
  .max(MAX_NAME_LENGTH, i18n.t('common.fields.nameTooLong', { max: MAX_NAME_LENGTH }));
