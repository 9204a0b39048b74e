/** Returns a zone where it is about noon, so that the date cannot change during a test. */
export function getMiddayTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
