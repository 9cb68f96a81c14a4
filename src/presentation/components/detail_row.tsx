import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Row } from './stack'
import { Text } from './text'

const LABEL_WIDTH = 92
const MIN_VALUE_WIDTH = 140

interface DetailRowProps {
  label: string
  value: string | undefined
  /** Shows the value in the danger colour. */
  isCritical?: boolean
}

/** A label beside its value. At large text sizes the value moves below the label. */
export function DetailRow({ label, value, isCritical = false }: DetailRowProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  const isEmphasized = isCritical && Boolean(value)
  return (
    <Row canWrap align="baseline">
      <Text variant="caption" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <Text
        selectable
        color={value ? 'text' : 'muted'}
        tone={isEmphasized ? 'danger' : undefined}
        weight={isEmphasized ? 'medium' : undefined}
        style={{ flexGrow: 1, flexBasis: MIN_VALUE_WIDTH * fontScale, minWidth: 0 }}
      >
        {value || 'Not recorded'}
      </Text>
    </Row>
  )
}
