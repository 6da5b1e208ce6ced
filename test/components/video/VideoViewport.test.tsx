import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VideoViewport } from '../../../src/components/video/VideoViewport';

test.each([
  { aspectRatio: 2, expected: { width: 400, height: 200 } },
  { aspectRatio: 0.5, expected: { width: 150, height: 300 } },
])(
  'fits its children to a video of aspect ratio $aspectRatio',
  async ({ aspectRatio, expected }) => {
    await render(
      <VideoViewport VideoSurface={() => null} aspectRatio={aspectRatio} isMirrored>
        <Text>Overlay</Text>
      </VideoViewport>,
    );

    await fireEvent(screen.root, 'layout', {
      nativeEvent: { layout: { width: 400, height: 300 } },
    });

    expect(screen.getByText('Overlay').parent.props.style).toEqual(expected);
  },
);
