/** Returns London's date `dayOffset` days from today, as `YYYY-MM-DD`. */
export function getLondonDate(dayOffset = 0): string {
  const date = new Date(new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}
