import type { Sign } from '@/api/types';

import { createPersistedStore } from './createPersistedStore';

/** Drafts of coupons that closed unsent are never read again, so the oldest ones are evicted. */
const MAX_DRAFT_COUNT = 100;

/** Signs by match id. */
export type SignsByMatch = Record<string, Sign>;

/** Identifies one user's column on one coupon. */
export interface ColumnKey {
  userId: string;
  couponId: string;
}

interface Draft extends ColumnKey {
  signs: SignsByMatch;
}

interface DraftsState {
  /** Least recently edited first. */
  drafts: Draft[];
}

/** The signs tapped on this phone, kept until the server has received them. */
export const useDraftsStore = createPersistedStore<DraftsState>('drafts', { drafts: [] });

export function isSameColumn(first: ColumnKey, second: ColumnKey): boolean {
  return first.userId === second.userId && first.couponId === second.couponId;
}

export function selectDraftSigns(
  { drafts }: DraftsState,
  key: ColumnKey,
): SignsByMatch | undefined {
  return drafts.find((draft) => isSameColumn(draft, key))?.signs;
}

export function savePick(key: ColumnKey, matchId: string, sign: Sign): void {
  useDraftsStore.setState((state) => {
    const draft = { ...key, signs: { ...selectDraftSigns(state, key), [matchId]: sign } };
    const otherDrafts = state.drafts.filter((other) => !isSameColumn(other, key));
    return { drafts: [...otherDrafts, draft].slice(-MAX_DRAFT_COUNT) };
  });
}

export function deleteDraft(key: ColumnKey): void {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => !isSameColumn(draft, key)),
  }));
}

export function clearDrafts(userId: string): void {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.userId !== userId),
  }));
}
