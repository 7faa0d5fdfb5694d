import { NunitoSans_500Medium } from '@expo-google-fonts/nunito-sans/500Medium';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

/** Loaded before the first screen. Each weight is imported by its own path, so that no other is bundled. */
export const fonts: Record<string, FontSource> = {
  NunitoSans_500Medium,
  NunitoSans_700Bold,
  NunitoSans_800ExtraBold,
  ...Feather.font,
};
