import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createLeagueFixture, renderApp } from '@/testing';
import { buildStandings } from '@/testing/standingsData';

it.each([
  ['/leagues', 'GET /leagues', 'Bar dello Sport'],
  ['/coupon', 'GET /dashboards/player', 'Nessuna schedina aperta'],
  ['/standings', 'GET /standings', 'Dopo 2 giornate'],
  ['/cups', 'GET /cups', 'Ancora nessuna coppa'],
  ['/archive', 'GET /archive', 'Ancora nessuna giornata'],
] as const)('pulling %s down repeats %s', async (url, route, contentText) => {
  const { fakeApi, player } = createLeagueFixture();
  fakeApi.stub('GET /standings', buildStandings());
  fakeApi.stub('GET /cups', []);
  fakeApi.stub('GET /archive', []);
  await renderApp(url, { fakeApi, signedInAs: player });
  await screen.findByText(contentText);
  const requestCount = fakeApi.getRequests(route).length;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(fakeApi.getRequests(route).length).toBeGreaterThan(requestCount));
});
