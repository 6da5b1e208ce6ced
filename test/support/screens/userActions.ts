import { fireEvent, screen } from '@testing-library/react-native';

import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import type { FakeServices } from '../../fakes/createFakeServices';
import { advanceTime, flushUpdates } from './renderApp';

type Name = string | RegExp;

export async function pressControl(name: Name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Presses a control that closes a sheet or dialog, and completes the dismissal. */
export async function closeModal(services: FakeServices, name: Name, role = 'button') {
  await pressControl(name, role);
  await advanceTime(services, ANIMATION_DURATION_MS);
}

export async function runAccessibilityAction(name: Name, actionName: string, role = 'button') {
  await fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

/** Steps a slider up as a screen reader does. */
export function incrementSlider(name: Name) {
  return runAccessibilityAction(name, 'increment', 'adjustable');
}
