import { useState } from 'react';

import { ApiError, type Coupon, getErrorMessage } from '@/api';
import { showToast } from '@/components';
import { i18n } from '@/i18n';

import {
  type CouponErrors,
  type CouponValues,
  getStoredValues,
  getSuggestedValues,
  validateCoupon,
} from './couponValues';
import { isSameMatchList } from './matches';
import type { CouponDashboard, EditorDashboard, Fixture } from './types';

const FIELD_NAMES = ['category', 'matchday', 'deadline', 'matches'] as const;

export interface CouponForm {
  values: CouponValues;
  errors: CouponErrors;
  isDirty: boolean;
  /** Another organizer saved different matches after this form began to edit them. */
  hasConflict: boolean;
  /** Ends a conflict by keeping the matches of this form or taking the stored ones. */
  resolveConflict: (version: 'edited' | 'stored') => void;
  setValue: <Name extends keyof CouponValues>(name: Name, value: CouponValues[Name]) => void;
  /** Shows the errors of the current values, and returns true when there are none. */
  validate: () => boolean;
  showServerError: (error: unknown) => void;
  markSaved: (coupon: Coupon) => void;
}

/**
 * Stores only the edited fields. The others follow the server, so a refetch corrects a cached
 * suggestion, and choosing a category brings its own matchday and deadline. Suggestions freeze at
 * the first edit, because another organizer's new coupon would move them to the next week.
 */
export function useCouponForm(editor: EditorDashboard, stored?: CouponDashboard): CouponForm {
  const [edits, setEdits] = useState<Partial<CouponValues>>({});
  const [errors, setErrors] = useState<CouponErrors>({});
  const [isDirty, setIsDirty] = useState(false);
  const [frozenSuggestions, setFrozenSuggestions] = useState<EditorDashboard['suggestions']>();
  const [baseMatches, setBaseMatches] = useState<Fixture[]>();
  const suggestions = frozenSuggestions ?? editor.suggestions;
  const serverValues = stored
    ? getStoredValues(stored.coupon)
    : getSuggestedValues({ ...editor, suggestions }, edits.category);
  const lockedValues = stored?.columnCount ? { matches: serverValues.matches } : {};
  const values = { ...serverValues, ...edits, ...lockedValues };
  const hasConflict =
    baseMatches !== undefined &&
    ![baseMatches, values.matches].some((matches) =>
      isSameMatchList(matches, serverValues.matches),
    );

  function showErrors(newErrors: CouponErrors): void {
    setErrors(newErrors);
    // A long match list scrolls the fields out of view.
    showToast(i18n.t('editor.errors.checkFields'), 'error');
  }

  return {
    values,
    errors,
    isDirty,
    hasConflict,
    resolveConflict(version) {
      setBaseMatches(serverValues.matches);
      if (version === 'stored') setEdits({ ...edits, matches: serverValues.matches });
    },
    setValue(name, value) {
      setEdits((current) => ({ ...current, [name]: value }));
      // The category decides the other defaults and which matchday numbers are free.
      setErrors((current) => (name === 'category' ? {} : { ...current, [name]: undefined }));
      setIsDirty(true);
      setFrozenSuggestions(suggestions);
      if (name === 'matches') setBaseMatches(baseMatches ?? serverValues.matches);
    },
    validate() {
      const newErrors = validateCoupon(values);
      const isValid = !Object.values(newErrors).some(Boolean);
      if (!isValid) showErrors(newErrors);
      return isValid;
    },
    showServerError(error) {
      const field = error instanceof ApiError ? error.field : null;
      const name = FIELD_NAMES.find((fieldName) => field?.startsWith(fieldName));
      if (name) showErrors({ [name]: getErrorMessage(error) });
      else showToast(getErrorMessage(error), 'error');
    },
    markSaved(coupon) {
      // Saving advances the server's suggestion, which the form must stop following.
      setEdits(getStoredValues(coupon));
      setIsDirty(false);
    },
  };
}
