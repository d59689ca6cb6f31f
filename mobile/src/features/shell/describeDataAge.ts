import { i18n } from '@/i18n';
import { getServerTime } from '@/store/serverClock';
import { formatDataAge } from '@/utils/dates';

/** "dati aggiornati alle 14:32". `dataUpdatedAt` is in the phone's time, the text in the server's. */
export function describeDataAge(dataUpdatedAt: number): string {
  const age = formatDataAge(getServerTime(dataUpdatedAt), getServerTime());
  return i18n.t('offline.dataAge', { age });
}
