import { useState, type ReactElement, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { MAX_FONT_SCALE } from '@/theme/typography'
import { useInputStyles } from './use_input_styles'

interface TextBoxProps extends Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<TextInput>
  isInvalid: boolean
}

/** A `TextInput` with the app's border, font and states. */
export function TextBox({ isInvalid, onBlur, style, ...inputProps }: TextBoxProps): ReactElement {
  const styles = useInputStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <TextInput
      enterKeyHint={inputProps.multiline ? undefined : 'done'}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        inputProps.readOnly && styles.readOnly,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  )
}
