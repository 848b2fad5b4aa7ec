import { runInThisContext } from 'node:vm';

/** Sets the device's time zone for each test of the enclosing `describe` block. */
export function setUpTimeZone(timeZone: string) {
  // Jest gives a test a copy of `process.env`, and only the original reaches `Date`.
  const env: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeEach(() => void (env.TZ = timeZone));
  afterEach(() => void (env.TZ = originalTimeZone));
}
