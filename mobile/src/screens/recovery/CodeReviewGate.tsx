import { useState, type ReactNode } from 'react';
import { useSessionState } from '../../context/SessionContext';
import { CodeReviewScreen } from './CodeReviewScreen';

/** Renders `children` once the code review of a recovery is complete, or postponed until the next launch. */
export function CodeReviewGate({ children }: { children: ReactNode }): ReactNode {
  const state = useSessionState();
  const [isPostponed, setIsPostponed] = useState(false);
  const isDue = state.stage === 'open' && state.needsCodeReview && !isPostponed;
  return isDue ? <CodeReviewScreen onPostpone={() => setIsPostponed(true)} /> : children;
}
