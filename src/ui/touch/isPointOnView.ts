import type { HostInstance } from 'react-native';

import type { PagePoint } from '../../services/TouchInput';

/** Null when `view` cannot be measured. */
export function isPointOnView(
  { pageXPt, pageYPt }: PagePoint,
  view: HostInstance | null,
): boolean | null {
  let isOnView: boolean | null = null;
  // `measure` reads the shadow tree and calls back synchronously.
  view?.measure((_x, _y, widthPt, heightPt, leftPt, topPt) => {
    const xPt = pageXPt - leftPt;
    const yPt = pageYPt - topPt;
    isOnView = xPt >= 0 && xPt <= widthPt && yPt >= 0 && yPt <= heightPt;
  });
  return isOnView;
}
