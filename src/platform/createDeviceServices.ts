import { requireOptionalNativeModule } from 'expo';
import * as Application from 'expo-application';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import * as Sqlite from 'expo-sqlite';
import * as ExpoVideo from 'expo-video';
import { AppState, Linking, Platform } from 'react-native';
import * as AudioApi from 'react-native-audio-api';

import type { MusicLibrary } from '../../modules/music-library/MusicLibrary';
import { createNoOpAdBanner } from '../ads/createNoOpAdBanner';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { BundledAssetName, DeviceInfo, HapticType, Services } from '../services/Services';
import { BUNDLED_ASSET_MODULES } from './bundledAssetModules';
import { createAudioDevice } from './createAudioDevice';
import { createFileStore } from './createFileStore';
import { createMediaInspector } from './createMediaInspector';
import { createTouchHandlers } from './createTouchHandlers';
import { openSqlConnection } from './openSqlConnection';
import { createSoundPicker } from './pickers/createSoundPicker';
import { createVideoPicker } from './pickers/createVideoPicker';
import { waitForPickerDismissal } from './pickers/waitForPickerDismissal';
import promotedApps from './promotedApps.json';
import { systemHostClock } from './systemHostClock';
import { createVideoPlayerBinding } from './video/createVideoPlayerBinding';

const HAPTIC_EFFECTS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function readDeviceInfo(): DeviceInfo {
  const [{ languageTag, regionCode }] = getLocales();
  return {
    locale: languageTag,
    regionCode,
    appVersion: Application.nativeApplicationVersion ?? '',
    buildNumber: Application.nativeBuildVersion ?? '',
  };
}

/** Android keeps assets inside the APK, so `downloadAsync` copies each one to a `file://` URI. */
async function loadAssetUri(assetName: BundledAssetName): Promise<string> {
  const { localUri } = await Asset.fromModule(BUNDLED_ASSET_MODULES[assetName]).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${assetName} has no localUri after downloadAsync`);
  return localUri;
}

function subscribeToAppState(listener: (isActive: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

function keepScreenAwake(): Unsubscribe {
  // Each caller has its own tag, so one screen's release does not end another's lock.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => {
    deactivateKeepAwake(tag).catch(console.warn);
  };
}

/** Passes each device library to its adapter. The splash screen stays until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  SplashScreen.preventAutoHideAsync().catch(console.warn);
  const musicLibrary = requireOptionalNativeModule<MusicLibrary>('MusicLibrary');
  const waitForDismissal = (): Promise<void> =>
    waitForPickerDismissal(systemHostClock, Platform.OS);
  const mediaLibraries = { video: ExpoVideo, audio: AudioApi, image: ImageManipulator };

  return {
    hostClock: systemHostClock,
    fileStore: createFileStore(FileSystem),
    audioDevice: createAudioDevice(AudioApi, AppState),
    videoPicker: createVideoPicker(ImagePicker, waitForDismissal),
    soundPicker: createSoundPicker(DocumentPicker, musicLibrary, waitForDismissal),
    mediaInspector: createMediaInspector(mediaLibraries, systemHostClock),
    adBanner: createNoOpAdBanner(),
    deviceInfo: readDeviceInfo(),
    promotedApps,
    createTouchHandlers: (listener, isOnView) =>
      createTouchHandlers(systemHostClock, listener, isOnView),
    createVideoPlayer: () => createVideoPlayerBinding(ExpoVideo),
    createId: randomUUID,
    openDatabase: () => openSqlConnection(Sqlite),
    loadAssetUri,
    subscribeToAppState,
    keepScreenAwake,
    hideSplashScreen: SplashScreen.hide,
    playHaptic: (type) => {
      HAPTIC_EFFECTS[type]().catch(console.warn);
    },
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
