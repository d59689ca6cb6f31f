import { type Href, router } from 'expo-router';

/** Returns to the previous screen, or opens `fallbackHref` when there is no history. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
