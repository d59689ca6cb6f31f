import { renderUnicodeCompact } from 'uqr';

/** Returns the text that opens the app in Expo Go. The headless Expo CLI prints no QR code. */
export function formatPhoneInstructions(lanAddress: string | undefined, appPort: string): string {
  if (lanAddress === undefined) {
    return 'To open the app on a phone, connect this computer to a network and restart.';
  }
  const url = `exp://${lanAddress}:${appPort}`;
  const qrCode = renderUnicodeCompact(url, { border: 2 });
  return `${qrCode}\nOn a phone on the same Wi-Fi, scan the code or open ${url} in Expo Go.`;
}
