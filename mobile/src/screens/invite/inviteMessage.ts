/** The link comes last and alone on its line, so that no messenger takes punctuation for part of it. */
export function inviteMessage(link: string): string {
  return `Join our household on Twofold:\n${link}`;
}
