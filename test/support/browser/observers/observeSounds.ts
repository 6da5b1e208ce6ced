export interface ObservedSound {
  durationMs: number;
  /** Counted from zero crossings, so it is meaningful only for a pure tone. */
  frequencyHz: number;
  isLooping: boolean;
  /** Becomes true only when a running audio context has rendered the sound to its end. */
  hasEnded: boolean;
}

declare global {
  interface Window {
    observedSounds: ObservedSound[];
  }
}

/** An init script that logs each Web Audio source that starts. It runs in the page. */
export function observeSounds(): void {
  window.observedSounds = [];

  function measureFrequencyHz(buffer: AudioBuffer): number {
    const samples = buffer.getChannelData(0);
    const crossings = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0);
    return crossings.length / buffer.duration;
  }

  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...startArguments) {
    start.apply(this, startArguments);
    if (this.buffer === null) return;
    const sound = {
      durationMs: Math.round(this.buffer.duration * 1000),
      frequencyHz: measureFrequencyHz(this.buffer) * this.playbackRate.value,
      isLooping: this.loop,
      hasEnded: false,
    };
    window.observedSounds.push(sound);
    this.addEventListener('ended', () => (sound.hasEnded = true));
  };
}
