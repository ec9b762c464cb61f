/** The AI calls that wait behind the paywall. */
export class InterruptedCalls {
  private resolvers: ((canResume: boolean) => void)[] = [];

  get isWaiting(): boolean {
    return this.resolvers.length > 0;
  }

  /** Resolves to true after a purchase, and to false when the paywall closes without one. */
  waitForPaywall(): Promise<boolean> {
    return new Promise((resolve) => this.resolvers.push(resolve));
  }

  settleCalls(canResume: boolean): void {
    for (const resolve of this.resolvers.splice(0)) resolve(canResume);
  }
}
