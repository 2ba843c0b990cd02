import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and Node watches only the original for `TZ`.
const nodeEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(originalTimeZone));

/** Sets the local time zone until the end of the test. `name` is an IANA name. */
export function setTimeZone(name: string) {
  nodeEnvironment.TZ = name;
}
