import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { Row } from '../stack'
import { Text } from '../text'
import { Touchable } from '../touchable'

interface TabBarProps extends BottomTabBarProps {
  iconsByRouteName: Record<string, LucideIcon>
}

/** Labels each tab with its route name. */
export function TabBar({ state, navigation, insets, iconsByRouteName }: TabBarProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = iconsByRouteName[name]
        const isSelected = index === state.index
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {Icon && <Icon size={21} color={isSelected ? colors.bar : colors.onBar} />}
            </View>
            <Text
              variant="tabLabel"
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingTop: SPACING.sm, paddingHorizontal: 2, backgroundColor: colors.bar },
  tab: { flex: 1, alignItems: 'center' },
  indicator: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.bar,
  },
  selectedIndicator: { backgroundColor: colors.onBar },
}))
