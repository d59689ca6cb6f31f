import { renderUnicodeCompact } from 'uqr';

import { formatPhoneInstructions } from './phoneInstructions';

it('includes a QR code of the Expo Go URL', () => {
  const expectedQrCode = renderUnicodeCompact('exp://192.168.1.20:8081', { border: 2 });

  expect(formatPhoneInstructions('192.168.1.20', '8081')).toContain(expectedQrCode);
});

it('asks for a network when there is no LAN address', () => {
  expect(formatPhoneInstructions(undefined, '8081')).toContain('connect this computer');
});
