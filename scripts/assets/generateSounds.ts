import { BUILT_IN_SOUNDS, type BuiltInSoundId } from '../../src/domain/pad/builtInSounds';
import type { Signal } from './audio/signal';
import { writeWavFile } from './audio/writeWavFile';
import { createClap, createSlash, createTambourine, createWhoosh } from './sounds/flickSignals';
import { createBreeze, createHum, createPulse, createShimmer } from './sounds/holdSignals';
import { renderLoop, renderMetronomeClick, renderOneShot } from './sounds/renderSound';
import { createDrum, createGlass, createTick, createWoodBlock } from './sounds/tapSignals';

const SIGNAL_FACTORIES: Record<BuiltInSoundId, () => Signal> = {
  'tap-tick': createTick,
  'tap-wood': createWoodBlock,
  'tap-drum': createDrum,
  'tap-glass': createGlass,
  'hold-shimmer': createShimmer,
  'hold-hum': createHum,
  'hold-pulse': createPulse,
  'hold-breeze': createBreeze,
  'flick-whoosh': createWhoosh,
  'flick-slash': createSlash,
  'flick-clap': createClap,
  'flick-tambourine': createTambourine,
};

for (const { id, type, durationMs } of BUILT_IN_SOUNDS) {
  const renderSamples = type === 'hold' ? renderLoop : renderOneShot;
  const samples = renderSamples(SIGNAL_FACTORIES[id](), durationMs / 1000);
  writeWavFile(`assets/sounds/${id}.wav`, [samples]);
}
writeWavFile('assets/sounds/metronome-click.wav', [renderMetronomeClick()]);
