import type { Coupon, Schemas, Sign, Team, User } from '@/api/types';

export interface FakeUser extends User {
  password: string;
}

export interface FakeLeague {
  id: string;
  name: string;
  inviteCode: string;
  teams: Team[];
  categories: Schemas['CategoryView'][];
}

export interface FakePlayer {
  playerId: string;
  userId: string;
  leagueId: string;
  role: Schemas['Role'];
  active: boolean;
  removed: boolean;
  joinedAt: string;
}

export interface FakeColumn {
  couponId: string;
  playerId: string;
  /** In match order. */
  signs: Sign[];
  /** Null for a carried-over column. */
  submittedAt: string | null;
  editedAt: string | null;
  /** The fake ranks nobody; a test sets the rank that it needs. */
  rank: number | null;
}

interface MailedCode {
  email: string;
  code: string;
  /** Absent for a password reset. */
  signup?: Schemas['SignupInput'];
}

/** The fake's database and clock. Tests may read and change it directly. */
export class FakeState {
  users: FakeUser[] = [];
  mailedCodes: MailedCode[] = [];
  userIdsByToken = new Map<string, string>();
  leagues: FakeLeague[] = [];
  players: FakePlayer[] = [];
  coupons: Coupon[] = [];
  columns: FakeColumn[] = [];
  clockOffsetMs = 0;

  /** Returns the server's time, plus `offsetSeconds`, in ISO 8601. Such strings sort by time. */
  getTimestamp(offsetSeconds = 0): string {
    return new Date(Date.now() + this.clockOffsetMs + offsetSeconds * 1000).toISOString();
  }
}
