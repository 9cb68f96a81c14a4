import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import type { Tone } from '@/theme/colors'
import { RADII, SPACING } from '@/theme/geometry'

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactElement {
  const styles = useStyles()
  const { tones } = useTheme()
  return (
    <View
      style={[styles.card, tone && { backgroundColor: tones[tone].background }, style]}
      {...props}
    />
  )
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />
}

/** A card that puts a divider between its rows. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  rows: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}))
