import type { ReactElement } from 'react'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import type { ChoiceProps } from './chip_group'
import { Row } from './stack'
import { Text } from './text'
import { Touchable } from './touchable'

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Takes only the width of its labels. */
  isCompact?: boolean
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <Row canWrap={!isCompact} role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.growingSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text variant="label" color={isSelected ? 'heading' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { borderRadius: RADII.sheet, backgroundColor: colors.tint },
  segment: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: 3,
    borderColor: colors.tint,
  },
  // In Yoga, unlike CSS, a growing child makes a content-sized parent fill the available width.
  growingSegment: { flexGrow: 1 },
  selectedSegment: { backgroundColor: isDark ? colors.outline : colors.card },
}))
