/** Absolute paths. Widgets are drawn outside the app's views, so their fonts are native resources. */
export const TEXT_FONT_PATHS = [
  require.resolve('@expo-google-fonts/nunito-sans/500Medium/NunitoSans_500Medium.ttf'),
  require.resolve('@expo-google-fonts/nunito-sans/800ExtraBold/NunitoSans_800ExtraBold.ttf'),
];

export const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf');
