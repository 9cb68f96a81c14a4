import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { Column, Row } from './stack'
import { Text } from './text'
import { Touchable } from './touchable'

/** `trailing` moves below the text rather than leave the text less width than this. */
const MIN_TEXT_WIDTH = 124

interface RowContentProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  /** A string is shown as a caption. */
  trailing?: ReactNode
  /** An icon at the end of the row. Unlike `trailing`, it never moves below the text. */
  accessory?: ReactNode
}

/** A row without padding, for the top of a `Card`. */
export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
}: RowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  return (
    <Row gap="md">
      {leading}
      <Row isFlexible canWrap style={{ columnGap: SPACING.sm, rowGap: SPACING.xs }}>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {typeof trailing === 'string' ? <Text variant="caption">{trailing}</Text> : trailing}
      </Row>
      {accessory}
    </Row>
  )
}

/** A row of a `RowCard` or `CardList`. With `onPress` and no `trailing`, it shows a chevron. */
export function ListRow({
  onPress,
  ...contentProps
}: RowContentProps & { onPress?(): void }): ReactElement {
  const style = { paddingVertical: SPACING.md }
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...contentProps} />
      </View>
    )
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      <RowContent
        {...contentProps}
        accessory={contentProps.trailing === undefined && <Chevron />}
      />
    </Touchable>
  )
}

export function Chevron(): ReactElement {
  return <ChevronRight size={20} color={useTheme().colors.muted} />
}
