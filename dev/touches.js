/**
 * On a phone, a touch belongs to the view that it began on. If that view has gone by the time the
 * finger lifts, as Stop has, a browser clicks whatever took its place. This prevents that click.
 */
export function keepTouchesOnTheirTarget() {
  document.addEventListener('touchstart', ({ target }) => {
    target.addEventListener('touchend', (event) => {
      if (!target.isConnected && event.cancelable) event.preventDefault();
    }, { once: true });
  }, { capture: true });
}
