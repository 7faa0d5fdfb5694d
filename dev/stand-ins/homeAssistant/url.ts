/** The address of the stand-in server that `npm run dev` starts. Empty in an exported preview. */
export const STAND_IN_URL = String(process.env.EXPO_PUBLIC_HOME_ASSISTANT_URL ?? '');
