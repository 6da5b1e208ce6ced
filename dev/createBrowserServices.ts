import appConfig from '../app.json';
import { createDeviceServices } from '../src/platform/createDeviceServices';
import type { Services } from '../src/services/Services';
import { createBrowserVideoBinding } from './adapters/createBrowserVideoBinding';
import { createPointerHandlers } from './adapters/createPointerHandlers';
import { openBrowserFileStore } from './adapters/openBrowserFileStore';
import { createThumbnail, readVideoDurationMs } from './adapters/videoInspection';

/** Returns the phone's services, replacing those that a browser cannot run. */
export async function createBrowserServices(): Promise<Services> {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    fileStore: await openBrowserFileStore(),
    mediaInspector: { ...deviceServices.mediaInspector, readVideoDurationMs, createThumbnail },
    deviceInfo: {
      ...deviceServices.deviceInfo,
      appVersion: appConfig.expo.version,
      buildNumber: appConfig.expo.ios.buildNumber,
    },
    createTouchHandlers: createPointerHandlers,
    createVideoPlayer: createBrowserVideoBinding,
    keepScreenAwake: () => () => {},
    playHaptic: () => {},
    openSystemSettings: async () => console.info('openSystemSettings has no effect in a browser'),
  };
}
