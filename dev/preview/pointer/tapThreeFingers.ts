import { FINGERTIP_WIDTH_DP } from './pointerReading';

const FINGER_OFFSETS_DP = [-90, 0, 90];

/** Taps the middle of the window with three fingers, which a mouse cannot do. */
export function tapThreeFingers(): void {
  const [centerX, clientY] = [window.innerWidth / 2, window.innerHeight / 2];
  const target = document.elementFromPoint(centerX, clientY);
  for (const type of ['pointerdown', 'pointerup']) {
    FINGER_OFFSETS_DP.forEach((offsetX, pointerId) => {
      const event = new PointerEvent(type, {
        pointerType: 'touch',
        pointerId,
        clientX: centerX + offsetX,
        clientY,
        width: FINGERTIP_WIDTH_DP,
        buttons: type === 'pointerdown' ? 1 : 0,
      });
      target?.dispatchEvent(event);
    });
  }
}
