import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareCsv, shareText, shareView } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

async function readCacheFile(fileName: string) {
  return [...(await new File(Paths.cache, fileName).bytes())];
}

it('opens the share sheet with a text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('Codice: K7M2QX');

  expect(share).toHaveBeenCalledWith({ message: 'Codice: K7M2QX' });
});

describe('shareCsv', () => {
  it('keeps the byte order mark', async () => {
    await shareCsv('classifica.csv', Uint8Array.from([...BYTE_ORDER_MARK, 0x31]).buffer);

    expect(await readCacheFile('classifica.csv')).toEqual([...BYTE_ORDER_MARK, 0x31]);
  });

  it('replaces an earlier export with the same name', async () => {
    await shareCsv('punteggi.csv', Uint8Array.from([0x31, 0x32]).buffer);

    await shareCsv('punteggi.csv', Uint8Array.from([0x33]).buffer);

    expect(await readCacheFile('punteggi.csv')).toEqual([0x33]);
  });

  it('declares the file type to Android and iOS', async () => {
    await shareCsv('schedine.csv', new ArrayBuffer(1));

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/schedine\.csv$/), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });
});

describe('shareView', () => {
  beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue(btoa(String.fromCharCode(...PNG_SIGNATURE)));
  });

  it('writes the decoded capture', async () => {
    await shareView('classifica.png', createRef());

    expect(await readCacheFile('classifica.png')).toEqual(PNG_SIGNATURE);
  });

  it('declares the file type to Android and iOS', async () => {
    await shareView('classifica.png', createRef());

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/classifica\.png$/), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});
