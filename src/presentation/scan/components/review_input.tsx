import Calendar from 'lucide-react-native/icons/calendar'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { formatDate } from '@/domain/calendar/date_format'
import { FREQUENCIES, FREQUENCY_LABELS, type Frequency } from '@/domain/medications/medication'
import { isUnresolved, type FieldName, type ReviewField } from '@/domain/scan/review/review_field'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useTheme } from '@/hooks/use_theme'
import { MAX_FONT_SCALE } from '@/theme/typography'
import { useInputStyles } from '../../components/form/field_frame'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { ConfidenceMark } from './confidence_mark'
import { FieldDatePrompt, type FieldEditorProps } from './field_date_prompt'

/** The typed fields. `frequency` is a choice, and every other field is a date. */
const TEXT_INPUT_PROPS: Partial<Record<FieldName, TextInputProps>> = {
  name: { autoCapitalize: 'words' },
  lotNo: { autoCapitalize: 'characters' },
  reason: { autoCorrect: true },
  cost: { inputMode: 'decimal' },
  weight: { autoCapitalize: 'none' },
  dose: { autoCapitalize: 'none' },
  instructions: { multiline: true, enterKeyHint: 'enter' },
}

const MARK_CLEARANCE = { paddingRight: 34 }

interface ReviewInputProps extends FieldEditorProps {
  isInvalid: boolean
}

/** The input of one field, with its confidence mark inside. */
export function ReviewInput(props: ReviewInputProps): ReactElement {
  const { colors } = useTheme()
  const { field, label } = props
  const isTyped = field.name in TEXT_INPUT_PROPS
  const PickerIcon = field.name === 'frequency' ? ChevronDown : Calendar
  return (
    <View>
      {isTyped ? <TypedInput {...props} /> : <PickedInput {...props} />}
      <View style={styles.mark}>
        {field.value !== '' && <ConfidenceMark label={label} field={field} />}
        {field.value === '' && !isTyped && <PickerIcon size={18} color={colors.muted} />}
      </View>
    </View>
  )
}

function TypedInput({ label, field, isInvalid, onAnswer }: ReviewInputProps): ReactElement {
  const inputStyles = useInputStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const inputProps = TEXT_INPUT_PROPS[field.name]
  return (
    <TextInput
      aria-label={label}
      value={field.value}
      placeholder={getPlaceholder(field, 'Type it in')}
      placeholderTextColor={colors.muted}
      autoCorrect={false}
      enterKeyHint="done"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onChangeText={onAnswer}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        inputStyles.box,
        inputStyles.text,
        MARK_CLEARANCE,
        inputProps?.multiline && inputStyles.multiline,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
      {...inputProps}
    />
  )
}

function PickedInput({ isInvalid, ...editorProps }: ReviewInputProps): ReactElement {
  const { label, field, onAnswer } = editorProps
  const inputStyles = useInputStyles()
  const { locale } = useDisplayContext()
  const [isPicking, setIsPicking] = useState(false)
  const isFrequency = field.name === 'frequency'
  const valueText =
    field.value &&
    (isFrequency ? FREQUENCY_LABELS[field.value as Frequency] : formatDate(field.value, locale))
  const text = valueText || getPlaceholder(field, 'Choose')

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPicking(true)}
        style={[inputStyles.box, MARK_CLEARANCE, isInvalid && inputStyles.invalid]}
      >
        <Text color={valueText ? 'text' : 'muted'}>{text}</Text>
      </Touchable>
      {isPicking && !isFrequency && (
        <FieldDatePrompt {...editorProps} onClose={() => setIsPicking(false)} />
      )}
      {isPicking && isFrequency && (
        <OptionSheet
          title={label}
          options={FREQUENCIES.map((frequency) => ({
            label: FREQUENCY_LABELS[frequency],
            isSelected: frequency === field.value,
            onPress: () => onAnswer(frequency),
          }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

function getPlaceholder(field: ReviewField, prompt: string): string {
  return isUnresolved(field) ? prompt : 'None'
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    right: 10,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
