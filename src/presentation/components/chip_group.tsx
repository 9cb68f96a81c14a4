import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { DISABLED_OPACITY } from '@/theme/colors'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import { Row } from './stack'
import { Text } from './text'
import { Touchable } from './touchable'

export interface Option<Value> {
  value: Value
  label: string
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }))
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange(value: Value): void
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  isDisabled?: boolean
  isCentered?: boolean
  canWrap?: boolean
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  isCentered,
  canWrap = true,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <Row
      canWrap={canWrap}
      role="radiogroup"
      aria-label={label}
      justify={isCentered ? 'center' : undefined}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isDisabled && !isSelected && styles.disabled]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'heading'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { columnGap: SPACING.sm },
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
  chip: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
