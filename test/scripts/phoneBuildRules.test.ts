import { listBundleViolations, listConfigViolations } from '../../scripts/phoneBuildRules';

const FOREGROUND_SERVICES = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'];

function buildConfig({ infoPlist = {}, blockedNames = ['CAMERA', 'RECORD_AUDIO'] }) {
  const permissions = [...FOREGROUND_SERVICES, ...blockedNames].map((name) => ({
    $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
  }));
  return {
    ios: { infoPlist },
    android: { manifest: { manifest: { 'uses-permission': permissions } } },
  };
}

test.each([
  [['/index.tsx', '/src/a.ts', '/node_modules/library/dev/a.js'], []],
  [['/index.tsx', '/dev/a.ts'], ['The ios bundle contains /dev/a.ts']],
  [['/index.tsx', '/test/fakes/a.ts'], ['The ios bundle contains /test/fakes/a.ts']],
  [['index.tsx', 'dev/a.ts'], ['The ios source map does not list /index.tsx']],
])('finds in the sources %j the violations %j', (sourcePaths, expectedViolations) => {
  expect(listBundleViolations('ios', sourcePaths)).toEqual(expectedViolations);
});

test.each([
  [{}, []],
  [
    { blockedNames: ['CAMERA'] },
    ['AndroidManifest.xml does not block android.permission.RECORD_AUDIO'],
  ],
  [
    { infoPlist: { NSCameraUsageDescription: 'Text' } },
    ['Info.plist contains NSCameraUsageDescription'],
  ],
  [
    { infoPlist: { UIBackgroundModes: ['audio'] } },
    ['Info.plist lists audio in UIBackgroundModes'],
  ],
])('finds in the config %j the violations %j', (options, expectedViolations) => {
  expect(listConfigViolations(buildConfig(options))).toEqual(expectedViolations);
});
