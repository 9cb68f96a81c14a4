import { useFormikContext } from 'formik'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { useTheme } from '@/hooks/use_theme'
import { MAX_FONT_SCALE } from '@/theme/typography'
import { FieldFrame, useInputStyles, type FieldProps } from './field_frame'
import { useFormField } from './use_form_field'

/** With `enterKeyHint="next"`, the return key moves to the following text field. */
export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & TextInputProps): ReactElement {
  const styles = useInputStyles()
  const { colors } = useTheme()
  const { value, error, isReadOnly, setValue, markTouched } = useFormField<string>(name)
  const { values, errors, isSubmitting, submitCount } = useFormikContext<Record<string, unknown>>()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const movesToNextField = inputProps.enterKeyHint === 'next'

  // Focusing scrolls the field into view, which shows the user why Save did nothing.
  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(values).find((key) => errors[key]) === name) inputRef.current?.focus()
  })
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid()
  }, [submitCount, isSubmitting])

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        readOnly={isReadOnly}
        onChangeText={setValue}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false)
          if (value) markTouched()
        }}
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        submitBehavior={movesToNextField ? 'submit' : undefined}
        onSubmitEditing={movesToNextField ? () => KeyboardController.setFocusTo('next') : undefined}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          isReadOnly && styles.readOnly,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  )
}
