export const hours = {
  openUntil: 'Open until {{time}}',
  openAllDay: 'Open 24 hours',
  openPeriods: 'Open {{periods}}',
  opensAt: 'Opens at {{time}}',
  closesIn: 'Closes in {{count}} min',
  closed: 'Closed',
  closedNow: 'Closed now',
  closedToday: 'Closed today',
  closedOnDate: 'Closed on {{date}}',
  closedOnWeekday: 'Closed on {{weekday}}s',
  daily: 'Daily',
} as const;
