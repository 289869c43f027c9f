export default {
  title: 'Team',
  subtitle: 'As of each member’s last sync',
  hint: 'See who has synced and who has conflicts',
  withConflicts_one: '1 of {{memberCount}} has conflicts',
  withConflicts_other: '{{count, number}} of {{memberCount}} have conflicts',
  refresh: 'Refresh the team',
  updatedAt: 'Updated {{time}}',
  conflictsOn: 'In conflict: {{titles}}',
  offline: 'You are offline. This is the last status received.',
  empty: 'No team status yet',
  emptyHint: 'Connect to see how your team’s projects are syncing.',
};
