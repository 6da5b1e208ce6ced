/** The horizontal distance at which a swipeable row starts to follow the pointer. */
const MIN_DRAG_DISTANCE_PX = 10;

/**
 * On a phone, a swipe cancels the press under it. A browser still fires `click` after a mouse drag,
 * which would open the row that was swiped.
 */
export function suppressClicksAfterDrags(): void {
  let pressXPx = 0;
  addEventListener('pointerdown', (event) => (pressXPx = event.pageX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard or from code.
      const isDrag = event.detail > 0 && Math.abs(event.pageX - pressXPx) > MIN_DRAG_DISTANCE_PX;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
