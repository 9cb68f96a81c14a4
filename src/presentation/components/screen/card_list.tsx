import { FlashList } from '@shopify/flash-list'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { usePullToRefresh } from '@/hooks/use_pull_to_refresh'
import { createStylesHook } from '@/hooks/use_theme'
import { ADD_BUTTON_CLEARANCE, RADII, SPACING } from '@/theme/geometry'
import { Divider } from '../card'
import { SectionTitle } from '../section'

export interface ListSection<Item> {
  title?: string
  /** 'rows' joins the items into one card; with 'cards' each item draws its own. */
  layout: 'rows' | 'cards'
  items: readonly Item[]
}

export interface CardListProps<Item> {
  /** A section without items is omitted. Memoize this when the list can be long. */
  sections: readonly ListSection<Item>[]
  getKey(item: Item): string
  renderItem(item: Item): ReactNode
  header?: ReactNode
  footer?: ReactNode
  emptyState?: ReactElement
}

type Cell<Item> =
  | { type: 'title'; title: string }
  | { type: 'rows' | 'cards'; item: Item; isFirst: boolean; isLast: boolean }

/** A virtualized, sectioned list that scrolls clear of the add button. */
export function CardList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles()
  const refreshProps = usePullToRefresh()
  const cells = useMemo(() => sections.flatMap(toCells), [sections])

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionTitle>{cell.title}</SectionTitle>
        </View>
      )
    }
    if (cell.type === 'cards') return <View style={styles.spaced}>{renderItem(cell.item)}</View>
    return (
      <View style={cell.isLast && styles.spaced}>
        <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
          {!cell.isFirst && <Divider />}
          {renderItem(cell.item)}
        </View>
      </View>
    )
  }

  return (
    <FlashList
      {...refreshProps}
      data={cells}
      renderItem={({ item }) => renderCell(item)}
      keyExtractor={(cell) => (cell.type === 'title' ? cell.title : getKey(cell.item))}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds one gap below the header, and none when the header renders nothing. */}
          <View />
        </View>
      }
      // FlashList would render its footer above its empty component.
      ListFooterComponent={<>{cells.length > 0 && footer}</>}
      ListEmptyComponent={
        <>
          {emptyState}
          {footer}
        </>
      }
      // The default would keep a newly saved first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  )
}

function toCells<Item>({ title, layout, items }: ListSection<Item>): Cell<Item>[] {
  const itemCells = items.map((item, index): Cell<Item> => ({
    type: layout,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }))
  return title && items.length > 0 ? [{ type: 'title', title }, ...itemCells] : itemCells
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { gap: SPACING.md },
  title: { paddingBottom: SPACING.sm },
  spaced: { paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: `0 2px 2px -1px ${colors.shadow}`,
  },
}))
