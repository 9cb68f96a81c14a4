import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SPACING } from '@/theme/geometry'
import { ChipGroup, type ChoiceProps } from './chip_group'

/** One line of chips at the bottom of a list's header. It scrolls to the edges of the screen. */
export function FilterChips<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {/* In a row as wide as its content, Yoga's rounding can wrap the last chip. */}
      <ChipGroup {...props} canWrap={false} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  chips: { paddingHorizontal: SPACING.lg },
})
