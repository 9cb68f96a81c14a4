import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import type { ComponentType, ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useTheme } from '@/hooks/use_theme'
import { ROOT_SCREENS } from './root_screens'

const Stack = createNativeStackNavigator()

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme()
  const { hasAcceptedDisclaimer } = useDeviceSettings()
  const isMotionReduced = useReducedMotion()
  const baseTheme = isDark ? DarkTheme : DefaultTheme

  function getAnimation(slidesUp: boolean): NativeStackNavigationOptions['animation'] {
    if (isMotionReduced) return 'fade'
    return slidesUp ? 'slide_from_bottom' : 'default'
  }

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <BottomSheetModalProvider>
        {/* No screen is a native modal, because iOS would draw it above sheets and toasts. */}
        <Stack.Navigator
          initialRouteName={hasAcceptedDisclaimer ? 'Home' : 'Onboarding'}
          screenOptions={{ headerShown: false, animationDuration: 280 }}
        >
          {Object.entries(ROOT_SCREENS).map(([name, { page, slidesUp = false }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={page as ComponentType}
              options={{ animation: getAnimation(slidesUp) }}
            />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  )
}
