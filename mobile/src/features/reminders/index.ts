export { LocalReminderSwitch } from './LocalReminderSwitch';
export { useFirstPermissionRequest } from './permission';
export { useReminderNavigation } from './useReminderNavigation';
export { useReminderScheduler } from './useReminderScheduler';
