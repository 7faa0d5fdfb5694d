export interface Scheduler {
  /** Resolves after pending input and rendering. Unlike a timer, it also resolves while the app is in the background. */
  waitUntilIdle(): Promise<void>;
}
