import type { AccountServices } from '../../../services/createAccountServices';
import type { ObjectFormSnapshot, PlacedGeometry } from '../types/objectForm';

/** Why a form can disappear before its user has saved or discarded it. */
export type FormInterruption = 'recovery' | 'picker' | 'background' | 'sessionEnd' | 'unmount';

/** The recovery record of one open form. It exists only during an interruption, so it is not a draft. */
export class FormRecoveryRecord {
  private readonly interruptions = new Set<FormInterruption>();
  private editorPlacement: PlacedGeometry | null = null;
  private isStored: boolean;
  private isWritable: boolean;

  constructor(
    private readonly recovery: AccountServices['recovery'],
    private getSnapshot: () => ObjectFormSnapshot,
    { isRecovered, isReadOnly }: { isRecovered: boolean; isReadOnly: boolean },
  ) {
    this.isStored = isRecovered;
    // Until it is saved, the work of a recovered form exists nowhere else.
    if (isRecovered) this.interruptions.add('recovery');
    // A form opened without a licence cannot be saved, and must not replace a record that waits for the renewal.
    this.isWritable = !isReadOnly;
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
    this.isWritable = false;
    return this.deleteSnapshot();
  }

  private async storeSnapshot(): Promise<void> {
    if (!this.isWritable) return;
    this.isStored = true;
    const snapshot = this.getSnapshot();
    await this.recovery.set('form', { ...snapshot, placement: this.editorPlacement ?? snapshot.placement });
  }

  private async deleteSnapshot(): Promise<void> {
    if (!this.isStored) return;
    this.isStored = false;
    await this.recovery.delete('form');
  }
}
