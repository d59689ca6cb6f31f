import type { Schemas } from '@/api';

export type Cup = Schemas['CupView'];
export type CupCoupon = Schemas['CupCoupon'];
export type CupEntrant = Schemas['CupEntrantView'];
export type CupFormat = Schemas['CupFormat'];
export type CupFormOptions = Schemas['CupFormOptions'];
export type CupGroup = Schemas['CupGroup'];
export type CupGroupRow = Schemas['CupGroupRow'];
export type CupPreview = Schemas['CupPreview'];
export type CupRound = Schemas['CupRound'];
export type CupSummary = Schemas['CupSummary'];
export type CupTie = Schemas['CupTieView'];
export type CupTieColumns = Schemas['CupTieColumns'];
export type CupTieSide = Schemas['CupTieSide'];
export type CupUpdate = Schemas['CupUpdate'];

export type CupSettings = Omit<CupUpdate, 'name'>;
export type CupSlot = CupTie['slotA'];
