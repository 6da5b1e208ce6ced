/**
 * Persists changes to one record, one write at a time. Patches that arrive during a write are
 * merged into the next, so dragging a slider does not queue a write for each step. A patch whose
 * write fails stays unsaved and is included in the next write.
 */
export class PatchWriter<Fields> {
  private queuedPatch: Partial<Fields> | null = null;
  private activePatch: Partial<Fields> | null = null;

  constructor(
    private readonly writePatch: (patch: Partial<Fields>) => Promise<unknown>,
    private readonly onError: (error: unknown) => void,
  ) {}

  getUnsavedPatch(): Partial<Fields> {
    return { ...this.activePatch, ...this.queuedPatch };
  }

  enqueuePatch(patch: Partial<Fields>): void {
    this.queuedPatch = { ...this.queuedPatch, ...patch };
    if (this.activePatch === null) void this.drainQueue();
  }

  private async drainQueue(): Promise<void> {
    try {
      while (this.queuedPatch !== null) {
        this.activePatch = this.queuedPatch;
        this.queuedPatch = null;
        await this.writePatch(this.activePatch);
      }
    } catch (error) {
      this.queuedPatch = this.getUnsavedPatch();
      this.onError(error);
    } finally {
      this.activePatch = null;
    }
  }
}
