import { getPeakAmplitude } from '../../../src/domain/audio/pcmAudio';
import { applyFadeOut, convertToSampleCount, mixSamples } from '../audio/signal';
import { ACCOMPANIMENTS, CHORD_VOICINGS, SNARE_FILL } from './arrangement';
import { parsePattern, SAMPLE_SONG_DURATION_MS } from './chart';
import { CUE_TIMES_MS } from './cues';
import {
  renderBass,
  renderBell,
  renderChord,
  renderCymbal,
  renderKick,
  renderLead,
  renderSnare,
} from './instruments';
import { SCORE, type Bar } from './score';

type StereoTrack = [left: Float32Array, right: Float32Array];

/** Low enough that the pad's sounds are heard over the music at equal volume settings. */
const PEAK_AMPLITUDE = 0.6;
const PITCH_CLASSES = 'C.D.EF.G.A.B';
const ECHO_DELAY_MS = 400;

/** Converts a natural pitch in scientific notation, such as `A4`. */
function getFrequencyHz([pitchClass, octave]: string): number {
  const semitonesFromA4 = PITCH_CLASSES.indexOf(pitchClass) - 9 + (Number(octave) - 4) * 12;
  return 440 * 2 ** (semitonesFromA4 / 12);
}

/** `pan` is in [-1, 1], left to right. */
function addVoice(
  [left, right]: StereoTrack,
  voice: Float32Array,
  startMs: number,
  gain: number,
  pan = 0,
): void {
  mixSamples(left, voice, startMs / 1000, gain * Math.min(1, 1 - pan));
  mixSamples(right, voice, startMs / 1000, gain * Math.min(1, 1 + pan));
}

function addVoiceWithEcho(
  track: StereoTrack,
  voice: Float32Array,
  startMs: number,
  gain: number,
): void {
  addVoice(track, voice, startMs, gain);
  addVoice(track, voice, startMs + ECHO_DELAY_MS / 2, gain * 0.2, -0.8);
  addVoice(track, voice, startMs + ECHO_DELAY_MS, gain * 0.14, 0.8);
}

function addDrums(track: StereoTrack, { part }: Bar, barIndex: number): void {
  const { kick, snare, hiHat } = ACCOMPANIMENTS[part];
  const isFirstBarOfPart = SCORE[barIndex - 1]?.part !== part;
  const hasFill = part !== 'ending' && SCORE[barIndex + 1].part !== part;
  const addHits = (pattern: string, voice: Float32Array, gain: number, pan = 0): void =>
    parsePattern(pattern, barIndex).forEach(({ startMs }) =>
      addVoice(track, voice, startMs, gain, pan),
    );

  addHits(kick, renderKick(), 0.8);
  addHits(hasFill ? SNARE_FILL : snare, renderSnare(), 0.45);
  addHits(hiHat, renderCymbal(0.018), 0.25, 0.3);
  if (isFirstBarOfPart) addHits('x', renderCymbal(0.45), 0.35, -0.3);
}

function addHarmony(track: StereoTrack, bar: Bar, barIndex: number): void {
  const { bass, chord, bell } = ACCOMPANIMENTS[bar.part];
  const { root, tones } = CHORD_VOICINGS[bar.chord];
  const tonesHz = tones.map(getFrequencyHz);

  for (const { token, startMs, endMs } of parsePattern(bass, barIndex)) {
    const frequencyHz = getFrequencyHz(root) * 2 ** Number(token);
    addVoice(track, renderBass(frequencyHz, (endMs - startMs) / 1000), startMs, 0.28);
  }
  for (const { startMs, endMs } of parsePattern(chord, barIndex)) {
    // Opposite detuning on each side widens the stereo image.
    for (const pan of [-1, 1]) {
      const detunedHz = tonesHz.map((toneHz) => toneHz * (1 + pan * 0.002));
      addVoice(track, renderChord(detunedHz, (endMs - startMs) / 1000), startMs, 0.6, pan);
    }
  }
  for (const { token, startMs } of parsePattern(bell, barIndex)) {
    addVoiceWithEcho(track, renderBell(tonesHz[Number(token)] * 4), startMs, 0.07);
  }
}

function addMelody(track: StereoTrack, { melody }: Bar, barIndex: number): void {
  for (const { token, startMs, endMs } of parsePattern(melody, barIndex)) {
    const voice = renderLead(getFrequencyHz(token), (endMs - startMs) / 1000);
    addVoiceWithEcho(track, voice, startMs, 0.32);
  }
}

function addChime(track: StereoTrack, pitches: readonly string[], startMs: number): void {
  pitches.forEach((pitch, index) =>
    addVoiceWithEcho(track, renderBell(getFrequencyHz(pitch)), startMs + index * 100, 0.3),
  );
}

export function renderMusic(): Float32Array[] {
  const sampleCount = convertToSampleCount(SAMPLE_SONG_DURATION_MS / 1000);
  const track: StereoTrack = [new Float32Array(sampleCount), new Float32Array(sampleCount)];

  addChime(track, ['E6'], CUE_TIMES_MS.selectDifficulty);
  addChime(track, ['G5', 'C6', 'G6'], CUE_TIMES_MS.songLoaded);
  SCORE.forEach((bar, barIndex) => {
    addDrums(track, bar, barIndex);
    addHarmony(track, bar, barIndex);
    addMelody(track, bar, barIndex);
  });
  addChime(track, ['G5', 'C6', 'E6', 'G6', 'C7'], CUE_TIMES_MS.showResult);

  const gain = PEAK_AMPLITUDE / Math.max(...track.map(getPeakAmplitude));
  return track.map((channel) => applyFadeOut(channel, 0.5).map((sample) => sample * gain));
}
