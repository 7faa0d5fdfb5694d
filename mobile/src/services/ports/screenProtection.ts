export interface ScreenProtection {
  /** While enabled, the system hides the app's content in the app switcher. Never rejects. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
