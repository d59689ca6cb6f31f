import type { components } from './schema.generated';

/** Every schema of the OpenAPI file. A type that only one feature uses is aliased in that feature. */
export type Schemas = components['schemas'];

export type Category = Schemas['CategoryView'];
export type Column = Schemas['ColumnView'];
export type Coupon = Schemas['CouponView'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type League = Schemas['LeagueListItem'];
export type LiveAuthentication = Schemas['LiveAuthentication'];
export type LiveChange = Schemas['LiveChange'];
export type LiveReady = Schemas['LiveReady'];
export type Match = Schemas['MatchView'];
export type MatchResult = Schemas['MatchResult'];
export type PlayerReference = Schemas['PlayerReference'];
export type Sign = Schemas['Sign'];
export type Team = Schemas['TeamView'];
export type Theme = Schemas['Theme'];
export type User = Schemas['UserView'];
