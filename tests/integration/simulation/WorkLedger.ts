import type { ObjectContent } from '../../../src/types/domain';

/** Returns the pieces of work in `content`. Every saved text and every photo id is unique in a schedule. */
export function listWork(content: Pick<ObjectContent, 'attributes' | 'attachmentIds'> | null): string[] {
  if (content === null) return [];
  return [...Object.values(content.attributes).filter((value) => typeof value === 'string'), ...content.attachmentIds];
}

/** The work that users saved and that no user has chosen to drop. The server has to hold all of it in the end. */
export class WorkLedger {
  readonly expectedWork = new Set<string>();
  readonly expectedLinks = new Map<string, [string, string]>();
  readonly photoBytes = new Map<string, Uint8Array>();
  readonly objectIds = new Set<string>();

  /** Records that a user who was shown `before` chose `after`. */
  recordChoice(before: string[], after: string[]): void {
    for (const work of before) if (!after.includes(work)) this.expectedWork.delete(work);
    for (const work of after) if (!before.includes(work)) this.expectedWork.add(work);
  }

  /** Records that a user dropped whatever of `before` is not in `after`, without saving anything new. */
  recordRemoval(before: string[], after: string[]): void {
    this.recordChoice([...before, ...after], after);
  }
}
