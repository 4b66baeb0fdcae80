import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process.env`. Node reacts only to TZ in the original object. */
const hostEnvironment: Record<string, string | undefined> = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

/** Sets the local time zone to the IANA zone `name` until the current test ends. */
export function setTimeZone(name: string) {
  const expectedZone = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  hostEnvironment.TZ = name;
  const actualZone = new Intl.DateTimeFormat('en').resolvedOptions().timeZone;
  if (actualZone !== expectedZone) {
    throw new Error(`Time zone is ${actualZone} after setting TZ to ${name}`);
  }
}

afterEach(() => {
  if (initialTimeZone === undefined) {
    delete hostEnvironment.TZ;
  } else {
    hostEnvironment.TZ = initialTimeZone;
  }
});
