/** Runs the tests of the enclosing block with the device in this time zone. */
export function inTimeZone(zone) {
  const home = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeEach(() => globalThis.setTimeZone(zone));
  afterEach(() => globalThis.setTimeZone(home));
}
