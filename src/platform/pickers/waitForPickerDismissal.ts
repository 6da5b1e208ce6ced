import type { PlatformOSType } from 'react-native';

import type { HostClock } from '../../services/HostClock';

const IOS_DISMISSAL_DURATION_MS = 500;

/** An iOS picker can resolve while it animates out, when UIKit refuses to present a modal. */
export async function waitForPickerDismissal(
  hostClock: HostClock,
  platform: PlatformOSType,
): Promise<void> {
  if (platform !== 'ios') return;
  await new Promise<void>((resolve) => hostClock.startTimer(IOS_DISMISSAL_DURATION_MS, resolve));
}
