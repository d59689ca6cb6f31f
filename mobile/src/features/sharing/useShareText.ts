import { getErrorMessage } from '@/api';
import { showToast } from '@/components';
import { useDevice } from '@/device';

/** Returns a function that opens the share sheet with `text`, and shows a toast if that fails. */
export function useShareText(): (text: string) => void {
  const { shareText } = useDevice();
  return (text) => {
    shareText(text).catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  };
}
