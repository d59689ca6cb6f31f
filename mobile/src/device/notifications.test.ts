import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

const nativeModule = jest.mocked(Notifications);

const reminder = {
  id: 'coupon-19',
  title: 'La schedina sta per chiudere',
  body: 'Invia la tua colonna.',
  date: new Date('2027-01-16T13:00:00'),
  data: { couponId: '19' },
};

const request: Notifications.NotificationRequest = {
  identifier: reminder.id,
  trigger: null,
  content: { ...reminder, subtitle: null, categoryIdentifier: null, sound: null },
};

const tapResponse: Notifications.NotificationResponse = {
  actionIdentifier: 'default',
  notification: { date: reminder.date.getTime(), request },
};

beforeEach(() => jest.clearAllMocks());

it.each([
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'requestable' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'requestable' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
])('maps $status, canAskAgain=$canAskAgain to $expected', async ({ expected, ...response }) => {
  nativeModule.getPermissionsAsync.mockResolvedValueOnce({
    ...response,
    granted: response.status === PermissionStatus.GRANTED,
    expires: 'never',
  });

  expect(await notifications.getPermission()).toBe(expected);
});

it('schedules a notification for its date under its id', async () => {
  await notifications.schedule(reminder);

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'coupon-19',
    content: { title: reminder.title, body: reminder.body, data: reminder.data },
    trigger: { type: 'date', date: reminder.date },
  });
});

it('cancels a notification by id', async () => {
  await notifications.cancel('coupon-19');

  expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('coupon-19');
});

it('lists the scheduled ids', async () => {
  nativeModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  expect(await notifications.listScheduledIds()).toEqual(['coupon-19']);
});

describe('addTapListener', () => {
  it('reports a tap while the app is running', () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);

    nativeModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](tapResponse);

    expect(listener).toHaveBeenCalledWith(reminder.data);
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    nativeModule.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

    notifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith(reminder.data);
  });

  it('clears a tap that it has reported', () => {
    nativeModule.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

    notifications.addTapListener(jest.fn());

    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    nativeModule.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const removeListener = notifications.addTapListener(jest.fn());

    removeListener();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
