import { createHash } from 'node:crypto';

/** A seeded random sequence. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent sequence, so that one actor's timing cannot change another's choices. */
  createChild(name: string): Random {
    return new Random(`${this.seed}/${name}`);
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)]!;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.drawFraction() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }

  private drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }
}
