import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScrubDetector } from '../../../src/components/video/ScrubDetector';

test('ends scrubbing mode on unmount', async () => {
  const controller = { setScrubbing: jest.fn() };
  await render(
    <ScrubDetector controller={controller} onDrag={jest.fn()}>
      <View collapsable={false} />
    </ScrubDetector>,
    { wrapper: GestureHandlerRootView },
  );

  await screen.unmount();

  expect(controller.setScrubbing.mock.calls).toEqual([[false]]);
});
