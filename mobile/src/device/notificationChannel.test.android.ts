import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

const nativeModule = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

it('asks for permission only after the channel exists', async () => {
  const permission = notifications.requestPermission();

  expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalled();
  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await permission).toBe('granted');
});

it('schedules on the channel that it creates', async () => {
  await notifications.schedule({ id: '1', title: '', body: '', date: new Date(), data: {} });

  expect(nativeModule.setNotificationChannelAsync.mock.lastCall?.[0]).toBe('reminders');
  expect(nativeModule.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    channelId: 'reminders',
  });
});
