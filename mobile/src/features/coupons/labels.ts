import { i18n } from '@/i18n';
import { getServerTime } from '@/store/serverClock';
import { formatRelativeDateTime } from '@/utils/dates';

/** "Ricevuta oggi alle 14:32" */
export function formatReceipt(submittedAt: string): string {
  return i18n.t('coupons.status.received', {
    dateTime: formatRelativeDateTime(submittedAt, getServerTime()),
  });
}
