import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { fontFamilies } from './typography';

let fontLoad: Promise<void> | undefined;

/** An entry point calls it first, so that the files load while the launch runs. The app is usable without them. */
export function loadFonts(): Promise<void> {
  return (fontLoad ??= loadAsync({
    [fontFamilies.medium]: PlusJakartaSans_500Medium,
    [fontFamilies.bold]: PlusJakartaSans_700Bold,
    [fontFamilies.extraBold]: PlusJakartaSans_800ExtraBold,
    ...MaterialIcons.font,
  }).catch(() => {
    fontLoad = undefined;
  }));
}
