export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue: each piece of work starts once the one before it has ended, however that went. */
export function oneAtATime(): InTurn {
  let latest: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = latest.then(work, work);
    latest = result;
    return result;
  };
}
