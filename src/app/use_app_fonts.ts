import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular'
import { Prompt_500Medium } from '@expo-google-fonts/prompt/500Medium'
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold'
import { useFonts } from 'expo-font'
import { FONT_FAMILIES } from '@/theme/typography'

/** Returns true once loading has finished. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Prompt_400Regular,
    [FONT_FAMILIES.medium]: Prompt_500Medium,
    [FONT_FAMILIES.semibold]: Prompt_600SemiBold,
  })
  return isLoaded || error !== null
}
