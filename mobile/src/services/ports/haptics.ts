export interface Haptics {
  /** A light tap, for a tick that lands. */
  tick(): void;
}
