import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
