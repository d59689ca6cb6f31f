import type { Schemas } from '@/api';

export type CouponDashboard = Schemas['CouponDashboard'];
export type CouponInput = Schemas['CouponInput'];
export type EditorDashboard = Schemas['EditorDashboard'];
/** A match in the editor. Its teams may not exist in the league yet. */
export type Fixture = Schemas['FixtureView'];
export type FixtureList = Schemas['FixtureListView'];
export type FixtureTeam = Schemas['FixtureTeamView'];
export type MatchInput = Schemas['MatchInput'];
export type PublishedCoupon = Schemas['PublishedCouponView'];
export type SkippedLine = Schemas['SkippedLine'];
