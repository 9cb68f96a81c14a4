import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { Card } from './card'
import { Row } from './stack'
import { Text } from './text'

/** A card of numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles()
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step} accessible gap="md">
          <View style={styles.number}>
            <Text variant="label" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
              {index + 1}
            </Text>
          </View>
          <Text>{step}</Text>
        </Row>
      ))}
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
}))
