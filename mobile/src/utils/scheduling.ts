const TIME_SLICE_MS = 50;

let sliceStartMs = 0;

/** Lets rendering and input run once per `TIME_SLICE_MS`. Awaiting a resolved promise alone would not. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
