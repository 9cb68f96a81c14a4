import Calendar from 'lucide-react-native/icons/calendar'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInputProps } from 'react-native'
import { formatDate } from '@/domain/calendar/date_format'
import { FREQUENCIES, FREQUENCY_LABELS, type Frequency } from '@/domain/medications/medication'
import { isUnresolved, type FieldName, type ReviewField } from '@/domain/scan/review/review_field'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useTheme } from '@/hooks/use_theme'
import { TextBox } from '../../components/form/text_box'
import { useInputStyles } from '../../components/form/use_input_styles'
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
  instructions: { multiline: true },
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
  return (
    <TextBox
      aria-label={label}
      value={field.value}
      placeholder={getPlaceholder(field, 'Type it in')}
      autoCorrect={false}
      isInvalid={isInvalid}
      onChangeText={onAnswer}
      style={MARK_CLEARANCE}
      {...TEXT_INPUT_PROPS[field.name]}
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
