import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useTheme } from '@/hooks/use_theme'
import { Row } from '../stack'
import { Text } from '../text'
import { Touchable } from '../touchable'
import { FieldFrame, type FieldProps } from './field_frame'
import { useFormField } from './use_form_field'
import { useInputStyles } from './use_input_styles'

interface PickerInputProps extends FieldProps {
  valueText: string | undefined
  placeholder: string
  icon: LucideIcon
  onPress(): void
}

/** Looks like a text field, and opens a picker. */
export function PickerInput({
  name,
  label,
  hint,
  valueText,
  placeholder,
  icon: Icon,
  onPress,
}: PickerInputProps): ReactElement {
  const styles = useInputStyles()
  const { colors } = useTheme()
  const { error, isReadOnly } = useFormField(name)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        disabled={isReadOnly}
        onPress={onPress}
        style={[styles.box, isReadOnly && styles.readOnly, error !== undefined && styles.invalid]}
      >
        <Row gap="xs">
          <Text color={valueText ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
            {valueText || placeholder}
          </Text>
          {!isReadOnly && <Icon size={18} color={colors.muted} />}
        </Row>
      </Touchable>
    </FieldFrame>
  )
}
