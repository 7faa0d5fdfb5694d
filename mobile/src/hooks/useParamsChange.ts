import { useState } from 'react';

/**
 * Calls `applyParams` in each render that has a new `params` object, the first included unless `params` is undefined.
 * It may only set the calling component's state. An effect would show the previous state for a frame.
 */
export function useParamsChange(params: object | undefined, applyParams: () => void): void {
  const [appliedParams, setAppliedParams] = useState<object>();
  if (params === appliedParams) return;
  setAppliedParams(params);
  applyParams();
}
