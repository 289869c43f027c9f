import type { AccountServices } from '../../../services/createAccountServices';
import type { ObjectFormSnapshot, PlacedGeometry } from '../types/objectForm';

/** Why a form can disappear before its user has saved or discarded it. */
export type FormInterruption = 'recovery' | 'picker' | 'background' | 'sessionEnd' | 'unmount';

/** The recovery record of one open form. It exists only during an interruption, so it is not a draft. */
export class FormRecoveryRecord {
  private readonly interruptions = new Set<FormInterruption>();
  private editorPlacement: PlacedGeometry | null = null;
  private isClosed = false;

  constructor(
    private readonly recovery: AccountServices['recovery'],
    private getSnapshot: () => ObjectFormSnapshot,
    isRecovered: boolean,
  ) {
    // Until it is saved, the work of a recovered form exists nowhere else.
    if (isRecovered) this.interruptions.add('recovery');
  }

  get isPickerOpen(): boolean {
    return this.interruptions.has('picker');
  }

  /** Replaces the function that reads the form. */
  setSnapshotGetter(getSnapshot: () => ObjectFormSnapshot): void {
    this.getSnapshot = getSnapshot;
  }

  /** Stores the form until the matching `endInterruption`, with the geometry of an editor that is open above it. */
  beginInterruption(interruption: FormInterruption, editorPlacement: PlacedGeometry | null = null): Promise<void> {
    this.interruptions.add(interruption);
    this.editorPlacement = editorPlacement;
    return this.storeSnapshot();
  }

  /** Deletes the record, or updates it if another interruption continues. */
  endInterruption(interruption: FormInterruption): Promise<void> {
    this.interruptions.delete(interruption);
    return this.interruptions.size > 0 ? this.storeSnapshot() : this.deleteSnapshot();
  }

  /** Deletes the record and stores none again, once the user has left the form. */
  close(): Promise<void> {
    const deletion = this.deleteSnapshot();
    this.isClosed = true;
    return deletion;
  }

  private async storeSnapshot(): Promise<void> {
    if (this.isClosed) return;
    const snapshot = this.getSnapshot();
    await this.recovery.set('form', { ...snapshot, placement: this.editorPlacement ?? snapshot.placement });
  }

  private async deleteSnapshot(): Promise<void> {
    if (!this.isClosed) await this.recovery.delete('form');
  }
}
