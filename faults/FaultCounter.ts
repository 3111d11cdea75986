import type { Random } from './Random';

/** Counts the injected faults by kind. */
export class FaultCounter {
  /** True during the workload; false during setup and recovery. */
  isInjectionEnabled = false;
  private readonly counts = new Map<string, number>();

  /** Decides whether a fault of `kind` occurs now, and counts it if so. */
  drawFault(kind: string, probability: number, random: Random): boolean {
    const occurs = this.isInjectionEnabled && random.drawBoolean(probability);
    this.countFault(kind, Number(occurs));
    return occurs;
  }

  countFault(kind: string, count = 1): void {
    this.counts.set(kind, (this.counts.get(kind) ?? 0) + count);
  }

  formatCounts(): string {
    return Array.from(this.counts, ([kind, count]) => `${kind}=${count}`)
      .sort()
      .join(' ');
  }
}
