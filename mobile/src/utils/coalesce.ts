/** Runs `work` at once. However often it is asked again while that runs, one more run follows. */
export function coalesce(work: () => Promise<unknown>): () => void {
  let isRunning = false;
  let isAskedAgain = false;

  return function request(): void {
    isAskedAgain = isRunning;
    if (isRunning) return;
    isRunning = true;
    void work().finally(() => {
      isRunning = false;
      if (isAskedAgain) request();
    });
  };
}
