import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Schemas } from '@/api';
import { nativeDevice } from '@/device';
import {
  createFakeDevice,
  createLeagueFixture,
  type LeagueFixture,
  pressRadio,
  renderApp,
} from '@/testing';
import { buildPastSeason, buildSeasonOverview } from '@/testing/standingsData';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_ROUTE = 'GET /export/{kind}';
const FILE_NAME = 'classifica-bar-dello-sport.csv';
const CSV_WITH_BOM = '\ufeffPosizione;Nome;Punti\r\n1;Niccolò Bianchi;2\r\n';
const PAST_SEASON = buildPastSeason();

let fixture: LeagueFixture;

function stubSeasons(past: Schemas['PastSeason'][]) {
  fixture.fakeApi.stub('GET /seasons', buildSeasonOverview({ past }));
}

function renderExport(url = '/organizer/export') {
  const device = createFakeDevice();
  device.shareCsv.mockImplementation(nativeDevice.shareCsv);
  return renderApp(url, { fakeApi: fixture.fakeApi, signedInAs: fixture.organizer, device });
}

async function exportFile(title: string) {
  await userEvent.press(await screen.findByText(title));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
}

function getExportParams() {
  return fixture.fakeApi.getRequests(EXPORT_ROUTE).at(-1)?.params;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  fixture = createLeagueFixture();
  fixture.fakeApi.stubFile(EXPORT_ROUTE, FILE_NAME, CSV_WITH_BOM);
  stubSeasons([PAST_SEASON]);
});

it('writes the response bytes to a file, byte order mark included', async () => {
  await renderExport();

  await exportFile('Classifica');

  expect([...(await new File(Paths.cache, FILE_NAME).bytes())]).toEqual([
    ...Buffer.from(CSV_WITH_BOM),
  ]);
});

it('opens the share sheet with the file that Content-Disposition names', async () => {
  await renderExport();

  await exportFile('Classifica');

  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, FILE_NAME).uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it.each([
  { title: 'Classifica', kind: 'standings' },
  { title: 'Punteggi', kind: 'scores' },
  { title: 'Schedine', kind: 'coupons' },
])('exports the $kind of the current season', async ({ title, kind }) => {
  await renderExport();

  await exportFile(title);

  expect(getExportParams()).toMatchObject({ kind, seasonId: 'current-season' });
});

it('exports the selected past season', async () => {
  await renderExport();

  await pressRadio(PAST_SEASON.name);
  await exportFile('Classifica');

  expect(getExportParams()).toMatchObject({ seasonId: PAST_SEASON.id });
});

it('preselects the season in the seasonId parameter', async () => {
  await renderExport(`/organizer/export?seasonId=${PAST_SEASON.id}`);

  expect(await screen.findByRole('radio', { name: PAST_SEASON.name })).toBeChecked();
});

it('offers no season choice without past seasons', async () => {
  stubSeasons([]);

  await renderExport();

  await screen.findByText('Punteggi');
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('shows a failed download instead of sharing it', async () => {
  fixture.fakeApi.fail(EXPORT_ROUTE, 500, 'internal_error');
  await renderExport();

  await userEvent.press(await screen.findByText('Punteggi'));

  expect(await screen.findByText(/Il server ha avuto un problema/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
