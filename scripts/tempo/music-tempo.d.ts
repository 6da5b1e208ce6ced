declare module 'music-tempo' {
  /** Analyzes 44.1 kHz mono samples in its constructor. */
  export default class MusicTempo {
    constructor(samples: Float32Array);
    /** BPM with three decimals. */
    tempo: string;
  }
}
