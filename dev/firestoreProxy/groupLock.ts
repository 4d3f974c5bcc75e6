export type Release = () => void;

/** A lock that any number of holders share, provided that they are of one group. */
export class GroupLock<Group> {
  private activeGroup?: Group;
  private holderCount = 0;
  private waiters: {group: Group; resolve(release: Release): void}[] = [];

  /** Joins the active group at once, even ahead of waiters, so a holder may acquire again. */
  acquire(group: Group): Promise<Release> {
    return new Promise(resolve => {
      this.waiters.push({group, resolve});
      this.admitWaiters();
    });
  }

  private admitWaiters(): void {
    if (this.holderCount === 0) {
      this.activeGroup = this.waiters[0]?.group;
    }
    const admitted = this.waiters.filter(
      ({group}) => group === this.activeGroup,
    );
    this.waiters = this.waiters.filter(({group}) => group !== this.activeGroup);
    this.holderCount += admitted.length;
    for (const {resolve} of admitted) {
      resolve(() => {
        this.holderCount--;
        this.admitWaiters();
      });
    }
  }
}
