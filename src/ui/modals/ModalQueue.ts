import { Emitter } from '../../domain/primitives/Emitter';

/**
 * Orders the modals of one presenter. An iOS view controller presents one modal at a time, and
 * drops a request that arrives while another modal is still shown or being dismissed.
 */
export class ModalQueue {
  private readonly changes = new Emitter();
  private modalIds: readonly string[] = [];

  readonly subscribe = this.changes.subscribe;

  readonly getPresentedId = (): string | null => this.modalIds[0] ?? null;

  addModal(modalId: string): void {
    if (this.modalIds.includes(modalId)) return;
    this.modalIds = [...this.modalIds, modalId];
    this.changes.emit();
  }

  removeModal(modalId: string): void {
    this.modalIds = this.modalIds.filter((id) => id !== modalId);
    this.changes.emit();
  }
}
