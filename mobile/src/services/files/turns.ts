/** Runs pieces of work one after another, whether or not the one before failed. */
export class Turns {
  private latest: Promise<unknown> = Promise.resolve();

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.latest.then(work);
    this.latest = Promise.allSettled([result]);
    return result;
  }

  async finished(): Promise<void> {
    await this.latest;
  }
}
