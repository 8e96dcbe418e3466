/** A finger sends nothing for this long unless it lifts, so that more fingers or a pen can follow. */
export const FINGER_HOLD_MS = 150;

/** A contact that has moved less than this is at rest. */
export const TOUCH_SLOP_MM = 2;

/** A contact at rest for this long is a long press, not a tap. */
export const LONG_PRESS_MS = 500;
