import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { Coupon } from '@/api';
import { signOut } from '@/store/session';
import {
  addCoupon,
  addLeague,
  addPlayer,
  createFakeDevice,
  createLeagueFixture,
  type FakeDevice,
  goOffline,
  type LeagueFixture,
  renderApp,
  submitSigns,
} from '@/testing';

let fixture: LeagueFixture;
let coupon: Coupon;
let device: FakeDevice;
let notifications: FakeDevice['notifications'];

beforeEach(() => {
  fixture = createLeagueFixture();
  coupon = addCoupon(fixture, { matchday: 19, deadline: '2100-01-16T14:00:00Z' });
  device = createFakeDevice();
  notifications = device.notifications;
});

async function launchApp(): Promise<void> {
  await renderApp('/', { fakeApi: fixture.fakeApi, signedInAs: fixture.player, device });
  await screen.findByRole('timer');
}

/** Returns how many hours before the deadline, by the phone's clock, the reminder is scheduled. */
function getReminderLeadHours(): number {
  return (
    (Date.parse(coupon.deadline) - Number(notifications.scheduled.get(coupon.id)?.date)) /
    millisecondsInHour
  );
}

describe('the permission prompt', () => {
  it('is not shown at launch', async () => {
    await launchApp();

    expect(notifications.promptCount).toBe(0);
  });

  it('follows the first submitted column, and enables reminders of other coupons', async () => {
    const nextCoupon = addCoupon(fixture, { deadline: '2100-01-23T14:00:00Z' });
    await launchApp();

    await submitSigns(coupon, ['1', 'X', '2']);

    await waitFor(() => expect([...notifications.scheduled.keys()]).toEqual([nextCoupon.id]));
  });

  it('is not repeated after a refusal', async () => {
    notifications.promptAnswer = 'requestable';
    await launchApp();

    await submitSigns(coupon, ['1', 'X', '2']);
    await submitSigns(coupon, ['2']);

    await screen.findByText(/^Ricevuta /);
    expect(notifications.promptCount).toBe(1);
  });
});

describe('with permission, the reminder', () => {
  beforeEach(async () => {
    notifications.permission = 'granted';
    await launchApp();
    await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  });

  it('names the league, the matchday and the deadline', () => {
    expect(notifications.scheduled.get(coupon.id)).toMatchObject({
      title: 'Bar dello Sport · Giornata 19',
      body: 'La schedina chiude alle 15:00 e manca la tua colonna.',
    });
  });

  it('stays two hours before a deadline that moves', async () => {
    coupon.deadline = '2100-01-17T14:00:00Z';

    fixture.fakeApi.live.emitChange(fixture.league.id, 'coupons');

    await waitFor(() => expect(getReminderLeadHours()).toBeCloseTo(2));
  });

  it('compensates for a phone clock that is an hour behind', async () => {
    fixture.fakeApi.advanceClock(3600);

    fixture.fakeApi.live.emitChange(fixture.league.id, 'coupons');

    await waitFor(() => expect(getReminderLeadHours()).toBeCloseTo(3));
  });

  it('is cancelled when the column is received', async () => {
    await submitSigns(coupon, ['1', 'X', '2']);

    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
  });

  it('is cancelled on receipt even if the league list cannot be refetched', async () => {
    fixture.fakeApi.holdResponses('GET /leagues');

    await submitSigns(coupon, ['1', 'X', '2']);

    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
  });

  it('asks to open the app online while the column is queued', async () => {
    await goOffline(fixture.fakeApi);

    await submitSigns(coupon, ['1', 'X', '2']);

    await waitFor(() =>
      expect(notifications.scheduled.get(coupon.id)?.body).toMatch(/apri l’app online/),
    );
  });

  it('is cancelled on sign-out', async () => {
    await act(async () => signOut());

    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
  });
});

describe('the switch in Profile', () => {
  async function pressSwitch(): Promise<void> {
    await renderApp('/profile', { fakeApi: fixture.fakeApi, signedInAs: fixture.player, device });
    await userEvent.press(await screen.findByLabelText('Notifica prima della chiusura'));
  }

  it('asks for permission and schedules reminders when turned on', async () => {
    await pressSwitch();

    await waitFor(() => expect(notifications.scheduled.has(coupon.id)).toBe(true));
  });

  it('cancels reminders when turned off', async () => {
    notifications.permission = 'granted';
    const cancel = jest.spyOn(notifications, 'cancel');

    await pressSwitch();

    await waitFor(() => expect(cancel).toHaveBeenCalledWith(coupon.id));
  });

  it('opens the system settings when notifications are blocked', async () => {
    notifications.permission = 'blocked';

    await pressSwitch();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('a tap on the reminder of another league', () => {
  let otherCoupon: Coupon;

  beforeEach(() => {
    const otherLeague = { ...fixture, league: addLeague(fixture.fakeApi, 'Ufficio') };
    addPlayer(otherLeague, 'Luca Ferri', { userId: fixture.player.userId });
    addCoupon(otherLeague, { matchday: 6 });
    otherCoupon = addCoupon(otherLeague, { matchday: 7, deadline: '2100-01-23T14:00:00Z' });
    notifications.permission = 'granted';
  });

  it.each(['/profile', '/history', '/leagues'])('opens its coupon from %s', async (href) => {
    await launchApp();
    await act(async () => router.navigate(href));
    await waitFor(() => expect(notifications.scheduled.has(otherCoupon.id)).toBe(true));

    await act(async () => notifications.tapNotification(otherCoupon.id));

    expect(await screen.findByRole('heading', { name: 'Giornata 7' })).toBeOnTheScreen();
    expect(screen.getByText('Ufficio')).toBeOnTheScreen();
  });

  it('opens its coupon when it launches the app', async () => {
    await launchApp();
    await waitFor(() => expect(notifications.scheduled.has(otherCoupon.id)).toBe(true));
    screen.unmount();

    notifications.tapNotification(otherCoupon.id);
    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Giornata 7' })).toBeOnTheScreen();
  });
});
