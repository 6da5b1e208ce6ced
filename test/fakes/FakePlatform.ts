export const FAKE_PLATFORMS = ['ios', 'android'] as const;
export type FakePlatform = (typeof FAKE_PLATFORMS)[number];
