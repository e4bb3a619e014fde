/** The bundled fonts by family name. Each weight is a family, which works the same on both platforms. */
export const FONT_FILES = {
  'Inter-Regular': require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  'Inter-SemiBold': require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Inter-Bold': require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'NotoNaskhArabic-Regular': require('@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf'),
  'NotoNaskhArabic-Bold': require('@expo-google-fonts/noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf'),
  'Vazirmatn-Regular': require('@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf'),
  'Vazirmatn-Bold': require('@expo-google-fonts/vazirmatn/700Bold/Vazirmatn_700Bold.ttf'),
  'NotoNastaliqUrdu-Regular': require('@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf'),
  'ScheherazadeNew-Regular': require('@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf'),
};

export type FontFamily = keyof typeof FONT_FILES;
