import type { PickedSound, SoundPicker, SoundPickResult } from '../../src/services/SoundPicker';
import { buildSoundFile, type FakeFile } from './FakeFile';
import type { FakeFileStore } from './FakeFileStore';

/** Both pickers return the queued results in order, then `canceled`. */
export class FakeSoundPicker implements SoundPicker {
  readonly openedSources: ('files' | 'musicLibrary')[] = [];
  private readonly results: (SoundPickResult | Promise<SoundPickResult>)[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  /** A promise keeps the picker open until it resolves. */
  queueResult(result: SoundPickResult | Promise<SoundPickResult>): void {
    this.results.push(result);
  }

  queueSound(name?: string, file?: FakeFile, mimeType?: string | null): void {
    this.queueResult({ status: 'picked', sound: this.createPickedSound(name, file, mimeType) });
  }

  /** Puts the picker's copy of `file` in the cache. */
  createPickedSound(
    name = 'Cowbell.wav',
    file: FakeFile = buildSoundFile(),
    mimeType: string | null = null,
  ): PickedSound {
    return { uri: this.fileStore.addCacheFile(name, file), name, mimeType };
  }

  async pickFromFiles(): Promise<SoundPickResult> {
    this.openedSources.push('files');
    return this.results.shift() ?? { status: 'canceled' };
  }

  async pickFromMusicLibrary(): Promise<SoundPickResult> {
    this.openedSources.push('musicLibrary');
    return this.results.shift() ?? { status: 'canceled' };
  }
}
