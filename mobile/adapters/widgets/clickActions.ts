import { z } from 'zod';

export const SWITCH_LIGHT_ACTION = 'SWITCH_LIGHT';

export const lightCommandSchema = z.object({ entityId: z.string(), isOn: z.boolean() });

export type LightCommand = z.infer<typeof lightCommandSchema>;

/** Props that make a widget view clickable. react-native-android-widget handles `OPEN_URI` without JavaScript. */
export type ClickAction =
  | { clickAction: 'OPEN_URI'; clickActionData: { uri: string } }
  | { clickAction: typeof SWITCH_LIGHT_ACTION; clickActionData: LightCommand };

export function createLinkAction(uri: string): ClickAction {
  return { clickAction: 'OPEN_URI', clickActionData: { uri } };
}

export function createLightAction(command: LightCommand): ClickAction {
  return { clickAction: SWITCH_LIGHT_ACTION, clickActionData: command };
}
