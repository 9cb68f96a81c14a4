import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import { useDisplayContext } from '@/hooks/use_display_context'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { IconButton } from '../../components/icon_button'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { FieldDatePrompt, type FieldEditorProps } from './field_date_prompt'

/** The two readings of an ambiguous date, neither preselected, and a way to pick a third. */
export function DateReadings(props: FieldEditorProps): ReactElement {
  const { label, field, onAnswer } = props
  const styles = useStyles()
  const { locale } = useDisplayContext()
  const [isPicking, setIsPicking] = useState(false)
  const dates = [...new Set([...(field.readings ?? []), field.value])].filter(Boolean)

  return (
    <Row style={styles.readings}>
      <Row isFlexible canWrap gap="sm" role="radiogroup" aria-label={label}>
        {dates.map((date) => {
          const isSelected = date === field.value
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onAnswer(date)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'heading'} align="center">
                {formatDate(date, locale)}
              </Text>
            </Touchable>
          )
        })}
      </Row>
      <IconButton
        icon={Calendar}
        size={20}
        color="heading"
        label={`${label}: another date`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <FieldDatePrompt {...props} onClose={() => setIsPicking(false)} />}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  readings: { marginRight: -SPACING.sm },
  choice: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  selectedChoice: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
