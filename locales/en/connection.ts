export const connection = {
  offline: 'You’re offline',
  offlineSince: 'You’re offline · Last updated {{time}}',
  actionDisabled: 'You’re offline. Reconnect to continue.',
  notSaved: 'This will load by itself when you’re back online.',
  olderItemsOffline: 'Older items will load when you’re back online.',
  loadOlderItems: 'Show older',
};
