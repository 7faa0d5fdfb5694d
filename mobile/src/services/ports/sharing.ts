/** The system's share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
}
