export const reminders = {
  channelName: 'Promemoria delle schedine',
} as const;
