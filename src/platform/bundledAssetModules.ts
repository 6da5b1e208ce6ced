import type { BundledAssetName } from '../services/Services';

/** Metro bundles an asset only when its path is a literal. */
export const BUNDLED_ASSET_MODULES: Record<BundledAssetName, number> = {
  'tap-tick': require('../../assets/sounds/tap-tick.wav'),
  'tap-wood': require('../../assets/sounds/tap-wood.wav'),
  'tap-drum': require('../../assets/sounds/tap-drum.wav'),
  'tap-glass': require('../../assets/sounds/tap-glass.wav'),
  'hold-shimmer': require('../../assets/sounds/hold-shimmer.wav'),
  'hold-hum': require('../../assets/sounds/hold-hum.wav'),
  'hold-pulse': require('../../assets/sounds/hold-pulse.wav'),
  'hold-breeze': require('../../assets/sounds/hold-breeze.wav'),
  'flick-whoosh': require('../../assets/sounds/flick-whoosh.wav'),
  'flick-slash': require('../../assets/sounds/flick-slash.wav'),
  'flick-clap': require('../../assets/sounds/flick-clap.wav'),
  'flick-tambourine': require('../../assets/sounds/flick-tambourine.wav'),
  'metronome-click': require('../../assets/sounds/metronome-click.wav'),
  'sample-song': require('../../assets/videos/sample-song.mp4'),
  'calibration-clicks': require('../../assets/videos/calibration-clicks.mp4'),
};
