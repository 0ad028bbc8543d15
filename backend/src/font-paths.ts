/** The app's typeface, for the pages and PDFs that the server makes. */
export const FONT_PATHS = {
  regular:
    require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
};
