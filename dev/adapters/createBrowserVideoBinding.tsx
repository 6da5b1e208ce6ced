import type { CSSProperties, ReactElement } from 'react';

import { ExpoVideoPlayer } from '../../src/platform/video/ExpoVideoPlayer';
import type { VideoPlayerBinding } from '../../src/services/VideoPlayer';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

const SURFACE_STYLE: CSSProperties = { position: 'absolute', inset: 0, pointerEvents: 'none' };

/** Runs the phone's video adapter on a video element. */
export function createBrowserVideoBinding(): VideoPlayerBinding {
  const browserPlayer = new BrowserVideoPlayer();
  browserPlayer.element.style.cssText = 'display: block; width: 100%; height: 100%';

  function attachElement(container: HTMLDivElement | null): void {
    container?.append(browserPlayer.element);
  }

  function VideoSurface(): ReactElement {
    return <div ref={attachElement} style={SURFACE_STYLE} />;
  }

  return { videoPlayer: new ExpoVideoPlayer(browserPlayer, 'web'), VideoSurface };
}
