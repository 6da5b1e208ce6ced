import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createVideoPlayerBinding } from '../../../src/platform/video/createVideoPlayerBinding';

async function renderSurface() {
  const createVideoPlayer = jest.fn(() => ({ addListener: () => ({ remove: () => {} }) }));
  const VideoView = (props) => <View aria-label="Video" {...props} />;
  const { VideoSurface } = createVideoPlayerBinding({ createVideoPlayer, VideoView });
  await render(<VideoSurface />);
  return { createVideoPlayer, videoView: screen.getByLabelText('Video') };
}

test('does not let the video change the refresh rate of the display', async () => {
  const { createVideoPlayer } = await renderSurface();

  expect(createVideoPlayer).toHaveBeenCalledWith(null, { videoChangeFrameRateStrategy: 'off' });
});

test.each([
  ['surfaceType', 'textureView'],
  ['nativeControls', false],
  ['allowsVideoFrameAnalysis', false],
])('mounts the view with %s set to %s', async (propName, expectedValue) => {
  const { videoView } = await renderSurface();

  expect(videoView).toHaveProp(propName, expectedValue);
});

test('excludes the view from hit testing', async () => {
  const { videoView } = await renderSurface();

  expect(videoView.parent).toHaveStyle({ pointerEvents: 'none' });
});
