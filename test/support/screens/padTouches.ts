import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/createFakeServices';

type TouchEventName = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Sends one finger's native touch event to the pad, which spans the window until it is laid out. */
export async function sendPadTouch(
  services: FakeServices,
  eventName: TouchEventName,
  { identifier = 0, pageX = 100, pageY = 100, padLabel = /^Tap pad$/ } = {},
) {
  const timestamp = services.hostClock.getHostTimeMs();
  const touch = { identifier, pageX, pageY, timestamp, target: 1 };
  await fireEvent(screen.getByLabelText(padLabel), eventName, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

export async function tapPad(services: FakeServices, position = {}) {
  await sendPadTouch(services, 'touchStart', position);
  await sendPadTouch(services, 'touchEnd', position);
}
