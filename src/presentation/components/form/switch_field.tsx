import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SPACING } from '@/theme/geometry'
import { SwitchRow } from '../switch_row'
import type { FieldProps } from './field_frame'
import { useFormField } from './use_form_field'

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { value, isReadOnly, setValue } = useFormField<boolean>(name)
  return (
    <View style={{ marginVertical: -SPACING.sm }}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={value}
        isDisabled={isReadOnly}
        onChange={setValue}
      />
    </View>
  )
}
