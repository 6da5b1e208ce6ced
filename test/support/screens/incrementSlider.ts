import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Steps a slider up as a screen reader does. */
export async function incrementSlider(name: string) {
  await fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();
}
