export function createFakeScreenAwake() {
  const screenAwake = {
    isHeld: false,
    hold() { screenAwake.isHeld = true; },
    release() { screenAwake.isHeld = false; },
  };
  return screenAwake;
}
