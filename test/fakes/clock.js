/** A clock whose two hands can move apart. Like the real one, it gives fractions of a ms. */
export function createFakeClock(startsAt = '2027-01-07T19:00:00.000Z') {
  let monotonic = 1234.375;
  let wall = Date.parse(startsAt);

  return {
    now: () => ({ monotonic, wall: Math.floor(wall) }),
    advance(ms) {
      monotonic += ms;
      wall += ms;
    },
    /** The phone sleeps, or someone sets its clock. */
    moveWall(ms) { wall += ms; },
    setWall(timestamp) { wall = Date.parse(timestamp); },
    restartMonotonic() { monotonic = 7.125; },
  };
}
