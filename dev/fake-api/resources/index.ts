import type { Handlers } from '../routes';
import { accountHandlers } from './accounts';
import { categoryHandlers } from './categories';
import { columnHandlers } from './columns';
import { couponHandlers } from './coupons';
import { dashboardHandlers } from './dashboards';
import { leagueHandlers } from './leagues';
import { memberHandlers } from './members';
import { organizerDashboardHandlers } from './organizerDashboards';
import { publishingHandlers } from './publishing';
import { resultHandlers } from './results';
import { teamHandlers } from './teams';

/** A route without a handler answers 501 until a test stubs it. */
export const defaultHandlers: Handlers = {
  'GET /health': () => ({ status: 'ok' }),
  ...accountHandlers,
  ...categoryHandlers,
  ...columnHandlers,
  ...couponHandlers,
  ...dashboardHandlers,
  ...leagueHandlers,
  ...memberHandlers,
  ...organizerDashboardHandlers,
  ...publishingHandlers,
  ...resultHandlers,
  ...teamHandlers,
};
