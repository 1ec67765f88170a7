import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { fonts } from './theme';

/** Whether the app can draw. A font that fails to load does not keep it from opening. */
export function useAppFonts(): boolean {
  const [loaded, failure] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
    ...MaterialIcons.font,
  });
  return loaded || failure !== null;
}
