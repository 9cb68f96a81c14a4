import { Children, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Column, Row } from '../stack'
import { Text } from '../text'

export const MIN_PAIRED_FIELD_WIDTH = 150

export interface FieldProps {
  /** The key in the form's values. */
  name: string
  label: string
  hint?: string
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string
  children: ReactNode
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  )
}

/** Puts fields side by side, or stacks them on a narrow screen and at large text sizes. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_PAIRED_FIELD_WIDTH * useWindowDimensions().fontScale
  return (
    <Row canWrap gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{field}</View>
      ))}
    </Row>
  )
}
