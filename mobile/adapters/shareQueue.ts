import type { IncomingShares } from '../src/services/ports/incomingShares';

export interface ShareQueue extends IncomingShares {
  pushText(text: string): void;
}

/** Buffers shares until a household is open and listens for them. */
export function createShareQueue(): ShareQueue {
  const pendingTexts: string[] = [];
  let currentListener: ((text: string) => void) | null = null;

  return {
    pushText(text) {
      if (currentListener) currentListener(text);
      else pendingTexts.push(text);
    },
    onText(listener) {
      currentListener = listener;
      for (const text of pendingTexts.splice(0)) listener(text);
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
