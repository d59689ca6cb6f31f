import { archive } from './archive';
import { auth } from './auth';
import { categories } from './categories';
import { common } from './common';
import { coupons } from './coupons';
import { cups } from './cups';
import { editor } from './editor';
import { errors } from './errors';
import { csvExports } from './exports';
import { history } from './history';
import { leagues } from './leagues';
import { members } from './members';
import { offline } from './offline';
import { organizer } from './organizer';
import { players } from './players';
import { profile } from './profile';
import { reminders } from './reminders';
import { results } from './results';
import { rules } from './rules';
import { seasons } from './seasons';
import { sharing } from './sharing';
import { shell } from './shell';
import { standings } from './standings';
import { teams } from './teams';

export const italian = {
  archive,
  auth,
  categories,
  common,
  coupons,
  cups,
  editor,
  errors,
  exports: csvExports,
  history,
  leagues,
  members,
  offline,
  organizer,
  players,
  profile,
  reminders,
  results,
  rules,
  seasons,
  sharing,
  shell,
  standings,
  teams,
} as const;
