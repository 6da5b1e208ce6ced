/** The native files that `expo config --type introspect` generates. */
interface NativeConfig {
  ios: { infoPlist: { UIBackgroundModes?: string[] } };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

const FORBIDDEN_INFO_PLIST_KEYS = ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'];
const FORBIDDEN_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];
const ENTRY_POINT_PATH = '/index.tsx';

/** `sourcePaths` come from a source map, where `/` is the project root. */
export function listBundleViolations(platform: string, sourcePaths: string[]): string[] {
  // With another path format, the pattern below would match nothing and the check would pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    return [`The ${platform} source map does not list ${ENTRY_POINT_PATH}`];
  }
  return sourcePaths
    .filter((sourcePath) => /^\/(dev|test|scripts)\//.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}

export function listConfigViolations({ ios, android }: NativeConfig): string[] {
  // Introspection omits the libraries' own manifests, so being absent is not enough.
  const blockedPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] === 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  const unblockedPermissions = FORBIDDEN_ANDROID_PERMISSIONS.filter(
    (permission) => !blockedPermissions.includes(permission),
  );
  const forbiddenKeys = FORBIDDEN_INFO_PLIST_KEYS.filter((key) => key in ios.infoPlist);
  const hasBackgroundAudio = ios.infoPlist.UIBackgroundModes?.includes('audio') ?? false;

  return [
    ...unblockedPermissions.map((permission) => `AndroidManifest.xml does not block ${permission}`),
    ...forbiddenKeys.map((key) => `Info.plist contains ${key}`),
    ...(hasBackgroundAudio ? ['Info.plist lists audio in UIBackgroundModes'] : []),
  ];
}
