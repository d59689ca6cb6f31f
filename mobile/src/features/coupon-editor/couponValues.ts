import { z } from 'zod';

import type { Coupon } from '@/api';
import { i18n } from '@/i18n';
import { MAX_MATCHDAY } from '@/utils/coupons';

import { toFixture } from './matches';
import type { EditorDashboard, Fixture } from './types';

export interface CouponValues {
  /** `id` is null for the default category of a league that has none; saving creates it. */
  category: { id: string | null; name: string };
  matchday: string;
  deadline: string;
  matches: Fixture[];
}

export type CouponErrors = Partial<Record<keyof CouponValues, string>>;

export function getStoredValues(coupon: Coupon): CouponValues {
  return {
    category: coupon.category,
    matchday: String(coupon.matchday),
    deadline: coupon.deadline,
    matches: coupon.matches.map(toFixture),
  };
}

/** Returns the server's suggestion for `chosenCategory`, or for the league's default category. */
export function getSuggestedValues(
  { suggestions, categories }: EditorDashboard,
  chosenCategory?: CouponValues['category'],
): CouponValues {
  const category = chosenCategory ??
    categories.find(({ id }) => id === suggestions[0]?.categoryId) ?? {
      id: null,
      name: i18n.t('categories.defaultName'),
    };
  const suggestion = suggestions.find(
    ({ categoryId }) => categoryId === category.id || categoryId === null,
  );
  if (!suggestion) throw new Error('suggestions has no entry with a null categoryId');
  return {
    category,
    matchday: String(suggestion.matchday),
    deadline: suggestion.deadline,
    matches: [],
  };
}

const matchdaySchema = z.coerce.number().int().min(1).max(MAX_MATCHDAY);

export function validateMatchday(matchday: string): string | undefined {
  const isValid = matchdaySchema.safeParse(matchday).success;
  return isValid ? undefined : i18n.t('editor.errors.matchday', { max: MAX_MATCHDAY });
}

/** The server checks the deadline and whether the matchday number is free. */
export function validateCoupon({ matchday, matches }: CouponValues): CouponErrors {
  return {
    matchday: validateMatchday(matchday),
    matches: matches.length > 0 ? undefined : i18n.t('editor.errors.matches'),
  };
}
