import { createHash } from 'node:crypto';

/** A sequence of choices that depends only on its seed. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number): number {
    return this.drawBytes().readUInt32BE() % limit;
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawInteger(1000) < probability * 1000;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  /** Returns a key of `weights`, with a probability proportional to its value. */
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    return this.pickItem(Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key)));
  }

  createUuid(): string {
    return this.drawBytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
  }
}
