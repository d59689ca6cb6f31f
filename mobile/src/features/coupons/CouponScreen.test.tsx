import { screen } from '@testing-library/react-native';

import {
  addColumn,
  addCoupon,
  addLeague,
  addPlayer,
  createLeagueFixture,
  goOffline,
  type LeagueFixture,
  pressButton,
  pressRadio,
  renderCouponTab,
  skipTime,
  waitForPersistedCache,
} from '@/testing';

let fixture: LeagueFixture;

beforeEach(() => {
  fixture = createLeagueFixture();
});

describe('with several coupons', () => {
  beforeEach(() => {
    addCoupon(fixture, { matchday: 18, status: 'closed' });
    addCoupon(fixture, { matchday: 20, matches: [['Como', 'Parma']] });
    addCoupon(fixture, { matchday: 19, deadline: fixture.fakeApi.state.getTimestamp(3600) });
  });

  it('starts on the open coupon with the nearest deadline', async () => {
    await renderCouponTab(fixture);

    expect(await screen.findByRole('heading', { name: 'Giornata 19' })).toBeOnTheScreen();
  });

  it('starts offline on a cached coupon whose deadline has not passed', async () => {
    const app = await renderCouponTab(fixture);
    await waitForPersistedCache('Como');
    await goOffline(fixture.fakeApi);
    skipTime(3601);

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Giornata 20' })).toBeOnTheScreen();
  });

  it('shows the coupon whose chip is pressed', async () => {
    await renderCouponTab(fixture);

    await pressRadio('Giornata 20');

    expect(await screen.findByText('Como')).toBeOnTheScreen();
  });

  it('names the category on the chips when categories differ', async () => {
    addCoupon(fixture, { matchday: 19, categoryName: 'Amatori' });
    await renderCouponTab(fixture);

    expect(await screen.findByRole('radio', { name: 'Amatori · Giornata 19' })).toBeOnTheScreen();
  });
});

describe('with no open coupon', () => {
  it('tells a player that the organizer publishes the next one', async () => {
    await renderCouponTab(fixture);

    expect(await screen.findByText('Nessuna schedina aperta')).toBeOnTheScreen();
    expect(screen.getByText(/appena l’organizzatore la pubblica/)).toBeOnTheScreen();
  });

  it('says so above a coupon that awaits its results', async () => {
    addCoupon(fixture, { matchday: 18, status: 'closed' });
    await renderCouponTab(fixture);

    expect(await screen.findByText('Nessuna schedina aperta')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Giornata 18' })).toBeOnTheScreen();
  });

  it('shows the latest scored coupon with its tints', async () => {
    const coupon = addCoupon(fixture, { matchday: 18, status: 'scored', results: ['1', 'X', '2'] });
    addColumn(fixture, coupon, fixture.player, ['1', '2', '2']);
    await renderCouponTab(fixture);

    expect(await screen.findByText('Serie A · Giornata 18')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '1, indovinato' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '2, sbagliato' })).toBeOnTheScreen();
  });

  it('tells a late joiner that they start from the next coupon', async () => {
    addCoupon(fixture);
    await renderCouponTab(
      fixture,
      addPlayer(fixture, 'Rita Costa', { joinedAt: fixture.fakeApi.state.getTimestamp() }),
    );

    expect(await screen.findByText(/giochi dalla prossima/)).toBeOnTheScreen();
  });

  it('leads an organizer who joined late to prepare a coupon', async () => {
    addCoupon(fixture, { status: 'closed' });
    const joinedAt = fixture.fakeApi.state.getTimestamp();
    await renderCouponTab(
      fixture,
      addPlayer(fixture, 'Rita Costa', { role: 'organizer', joinedAt }),
    );
    await screen.findByText(/giochi dalla prossima/);

    expect(screen.getByRole('button', { name: 'Prepara la schedina' })).toBeOnTheScreen();
  });

  it('shares the invitation for the organizer of a new league', async () => {
    const league = addLeague(fixture.fakeApi, 'Ufficio');
    const { device } = await renderCouponTab(
      fixture,
      addPlayer({ ...fixture, league }, 'Rita Costa', { role: 'organizer' }),
    );

    await pressButton('Invita gli amici');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining(league.inviteCode));
  });

  it('leads an organizer to a saved draft', async () => {
    const draft = addCoupon(fixture, { status: 'draft' });
    const app = await renderCouponTab(fixture, fixture.organizer);

    await pressButton('Riprendi la bozza');

    expect(app.getPathname()).toBe(`/organizer/coupons/${draft.id}`);
  });

  it('leads the organizer of a league with players to prepare a coupon', async () => {
    await renderCouponTab(fixture, fixture.organizer);

    expect(await screen.findByRole('button', { name: 'Prepara la schedina' })).toBeOnTheScreen();
  });
});

it('shares the open coupon as text, without the picks', async () => {
  const coupon = addCoupon(fixture, { matchday: 19, deadline: '2100-01-16T14:00:00Z' });
  addColumn(fixture, coupon, fixture.player, ['1', 'X', '2']);
  const { device } = await renderCouponTab(fixture);

  await pressButton('Condividi la schedina');

  expect(device.shareText.mock.lastCall?.[0].split('\n')).toEqual([
    '⚽ Bar dello Sport',
    'Serie A · Giornata 19',
    '',
    '1. Inter – Milan',
    '2. Napoli – Juventus',
    '3. Roma – Lazio',
    '',
    'Chiusura: sabato 16 gennaio, 15:00',
    'Invia la tua colonna su Tredici.',
  ]);
});

it('says that the coupon is also a cup tie', async () => {
  const cupTie = {
    cupId: 'cup',
    cupName: 'Coppa d’inverno',
    tieNo: 1,
    decided: false,
    round: { round: 5, kind: 'final', coupon: null },
    opponent: { playerId: fixture.organizer.playerId, displayName: 'Giulia Riva' },
  } as const;
  fixture.fakeApi.stub('GET /dashboards/player', {
    coupons: [{ coupon: addCoupon(fixture), column: null, splits: [], cupTies: [cupTie] }],
    latestClosed: null,
    startsFromNextCoupon: false,
  });
  await renderCouponTab(fixture);

  expect(await screen.findByText('Vale per la sfida con Giulia Riva')).toBeOnTheScreen();
  expect(screen.getByText('Coppa d’inverno · Finale')).toBeOnTheScreen();
});

it('says that a withdrawal discarded the columns of a republished coupon', async () => {
  addCoupon(fixture).hasDiscardedColumns = true;

  await renderCouponTab(fixture);

  expect(await screen.findByText(/ritirata e ripubblicata/)).toBeOnTheScreen();
});
