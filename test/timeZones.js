// Honolulu never changes its clocks, so its two nights are ordinary ones.
const ZONES = [
  {zone: 'America/New_York', springForward: '2027-03-14', fallBack: '2027-11-07', shiftHours: 1},
  {zone: 'Pacific/Honolulu', springForward: '2027-03-14', fallBack: '2027-11-07', shiftHours: 0},
  {zone: 'Pacific/Auckland', springForward: '2027-09-26', fallBack: '2027-04-04', shiftHours: 1},
];
const HOME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Runs the tests once in each zone, and tells them the dates on which its clocks change. */
export function inEachTimeZone(defineTests) {
  describe.each(ZONES)('in $zone', (place) => {
    beforeEach(() => global.setTimeZone(place.zone));
    afterAll(() => global.setTimeZone(HOME_ZONE));
    defineTests(place);
  });
}

/** A local time: 'HH:mm' on the day that the test clock starts, or on another `date`. */
export function at(timeOfDay, date = '2027-01-07') {
  return new Date(`${date}T${timeOfDay}`).getTime();
}
