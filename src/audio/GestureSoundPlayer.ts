import type { GestureEvent } from '../domain/pad/gestureEvent';
import type { AudioMixer } from './AudioMixer';
import type { Voice } from './SoundSource';

/** Plays the sounds of live gestures: the tap at touch-down, then the hold or flick. */
export class GestureSoundPlayer {
  private readonly holdVoices = new Map<number, Voice>();

  constructor(private readonly audioMixer: AudioMixer) {}

  /** `isMuted` suppresses new sounds. A hold that already sounds still stops at its release. */
  playGesture({ phase, gestureId, type }: GestureEvent, isMuted: boolean): void {
    if (phase === 'end') {
      this.holdVoices.get(gestureId)?.stop();
      this.holdVoices.delete(gestureId);
      return;
    }
    if (phase === 'move' || isMuted) return;
    const voice = this.audioMixer.playSound(type);
    if (type === 'hold') this.holdVoices.set(gestureId, voice);
  }
}
