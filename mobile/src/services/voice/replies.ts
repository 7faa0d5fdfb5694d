/** What the phone says. `app-intents/AddItemIntents.swift` repeats these, and a native test compares the two. */
export const VOICE_REPLIES = {
  added: (text: string) => `Added ${text} to your shopping list.`,
  queued: (text: string) => `Added ${text} to your shopping list. It will sync later.`,
  noHousehold: () => 'Open Twofold to set up your household first.',
  hidden: () => 'Lists is hidden in Twofold’s settings, so nothing was added.',
  empty: () => 'I didn’t catch an item, so nothing was added.',
  tooLong: () => 'That is too long for one item, so nothing was added.',
  notSaved: () => 'Twofold could not save that. Open the app and try again.',
} satisfies Record<string, (text: string) => string>;

export type VoiceOutcome = keyof typeof VOICE_REPLIES;
