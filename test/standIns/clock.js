/** Stands still until a test moves it. Times are local: 'YYYY-MM-DDTHH:mm'. */
export function createClock(start = '2027-01-07T10:00') {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set(time) {
      now = new Date(time).getTime();
    },
    advance(ms) {
      now += ms;
    },
  };
}
