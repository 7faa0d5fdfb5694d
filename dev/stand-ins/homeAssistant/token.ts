/** The only token that the Home Assistant stand-in accepts. */
export const TEST_TOKEN = 'twofold-preview-token';
