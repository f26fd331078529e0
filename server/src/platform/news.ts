/** Wakes the polls that wait in this process for a user's notifications. */
export class News {
  private readonly waiting = new Map<string, Set<() => void>>();
  closed = false;

  /** Calls `onWake` whenever the user may have news, until the returned function is called. */
  watch(userId: string, onWake: () => void): () => void {
    const watchers = this.waiting.get(userId) ?? new Set();
    this.waiting.set(userId, watchers.add(onWake));
    return () => {
      watchers.delete(onWake);
      if (watchers.size === 0) this.waiting.delete(userId);
    };
  }

  wake(userId: string): void {
    this.waiting.get(userId)?.forEach((onWake) => onWake());
  }

  wakeAll(): void {
    for (const userId of this.waiting.keys()) this.wake(userId);
  }

  /** Ends every wait, so that a stopping server is not held up by its polls. */
  close(): void {
    this.closed = true;
    this.wakeAll();
  }
}
