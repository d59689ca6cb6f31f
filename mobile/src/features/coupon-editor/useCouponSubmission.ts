import { useState } from 'react';

import { useCreateCategoryMutation } from '@/features/categories/queries';
import { i18n } from '@/i18n';

import { toMatchInput } from './matches';
import { usePublishCouponMutation, useSaveCouponMutation } from './queries';
import type { CouponForm } from './useCouponForm';

type SubmitAction = 'save' | 'publish';

export interface CouponSubmission {
  pendingAction: SubmitAction | null;
  /** Never rejects: a failure is shown on the form. */
  submitCoupon: (action: SubmitAction) => Promise<void>;
}

export function useCouponSubmission(
  form: CouponForm,
  storedCouponId: string | undefined,
  onSuccess: (message: string) => void,
): CouponSubmission {
  // A new coupon gets its id at the first save, so a retry after a refused publish updates it.
  const [couponId, setCouponId] = useState(storedCouponId);
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  const createCategoryMutation = useCreateCategoryMutation();
  const saveCouponMutation = useSaveCouponMutation();
  const publishCouponMutation = usePublishCouponMutation();

  async function ensureCategoryId(): Promise<string> {
    const { id, name } = form.values.category;
    if (id !== null) return id;
    const category = await createCategoryMutation.mutateAsync(name);
    // Stored in the form, so that a retry after a failed save does not create it again.
    form.setValue('category', category);
    return category.id;
  }

  async function runAction(action: SubmitAction): Promise<string> {
    const { matchday, deadline, matches } = form.values;
    const coupon = await saveCouponMutation.mutateAsync({
      couponId,
      categoryId: await ensureCategoryId(),
      matchday: Number(matchday),
      deadline,
      matches: matches.map(toMatchInput),
    });
    setCouponId(coupon.id);
    form.markSaved(coupon);
    if (action === 'save') {
      return i18n.t(coupon.status === 'draft' ? 'editor.draft.saved' : 'editor.published.saved');
    }
    const { recipientCount } = await publishCouponMutation.mutateAsync(coupon.id);
    return i18n.t('editor.publish.done', { count: recipientCount });
  }

  async function submitCoupon(action: SubmitAction): Promise<void> {
    if (!form.validate()) return;
    setPendingAction(action);
    await runAction(action).then(onSuccess, form.showServerError);
    setPendingAction(null);
  }

  return { pendingAction, submitCoupon };
}
