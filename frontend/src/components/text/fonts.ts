import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { fontFamilies } from '../../theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: Nunito_500Medium,
    [fontFamilies.bold]: Nunito_700Bold,
    [fontFamilies.black]: Nunito_900Black,
    ...Ionicons.font,
  });
}
