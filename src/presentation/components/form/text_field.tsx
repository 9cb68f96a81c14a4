import { useFormikContext } from 'formik'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import type { TextInput, TextInputProps } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { FieldFrame, type FieldProps } from './field_frame'
import { TextBox } from './text_box'
import { useFormField } from './use_form_field'

/** With `enterKeyHint="next"`, the return key moves to the following text field. */
export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & TextInputProps): ReactElement {
  const { value, error, isReadOnly, setValue, markTouched } = useFormField<string>(name)
  const { values, errors, isSubmitting, submitCount } = useFormikContext<Record<string, unknown>>()
  const inputRef = useRef<TextInput>(null)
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
      <TextBox
        ref={inputRef}
        aria-label={label}
        value={value}
        readOnly={isReadOnly}
        isInvalid={error !== undefined}
        onChangeText={setValue}
        submitBehavior={movesToNextField ? 'submit' : undefined}
        onSubmitEditing={movesToNextField ? () => KeyboardController.setFocusTo('next') : undefined}
        {...inputProps}
        onBlur={value ? markTouched : undefined}
      />
    </FieldFrame>
  )
}
