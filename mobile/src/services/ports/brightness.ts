export interface Brightness {
  /** Sets the display to full brightness. Idempotent. */
  maximize(): void;
  /** Reverts `maximize`. Does nothing if the brightness is not overridden. */
  restore(): void;
}
