/** Sets the process time zone until the current test ends. The default is America/New_York. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone)
}
