import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree'
import { DARK_THEME, LIGHT_THEME } from '@/theme/colors'
import { listNodes, listTapAreas, listTexts } from '../../../test/support/android_widget_tree'
import {
  describeWidgetOn,
  FULL_SNAPSHOT,
  LIST_STATES,
  MESSAGE_STATES,
  URLS,
} from '../../../test/support/widget_states'
import { renderAndroidWidget } from './android_layout'

const WIDE = { hasBadges: true, leadingUrls: [URLS.reminders, URLS.emergency], trailingUrls: [] }
const SHORT = { hasBadges: false, leadingUrls: [], trailingUrls: [URLS.emergency] }
const COMPACT = { hasBadges: false, leadingUrls: [], trailingUrls: [] }

const SIZES = [
  { width: 125, height: 110, ...COMPACT },
  { width: 150, height: 200, ...COMPACT },
  { width: 229, height: 110, ...COMPACT },
  { width: 230, height: 110, ...SHORT },
  { width: 554, height: 117, ...SHORT },
  { width: 270, height: 145, ...WIDE },
  { width: 360, height: 200, ...WIDE },
  { width: 360, height: 450, ...WIDE },
]

function renderTree(snapshot, size, colorScheme = 'light') {
  const elements = renderAndroidWidget(describeWidgetOn(snapshot), size, 'tailkeep')
  return buildWidgetTree(elements[colorScheme])
}

function listUrls(tree) {
  return listTapAreas(tree).map(({ url }) => url)
}

/** Returns the least height in dp at which nothing in `node` is clipped. */
function measureMinimumHeight({ props, children }) {
  if (props.height > 0) return props.height
  const heights = children.map(measureMinimumHeight)
  const contentHeight =
    props.orientation === 'VERTICAL'
      ? heights.reduce((sum, height) => sum + height, 0)
      : Math.max(0, ...heights)
  return contentHeight + (props.padding?.top ?? 0) + (props.padding?.bottom ?? 0)
}

describe.each(SIZES)(
  '$width by $height dp',
  ({ hasBadges, leadingUrls, trailingUrls, ...size }) => {
    describe.each(LIST_STATES)('$name', ({ snapshot, rows }) => {
      it('shows the item, pet and due label of each row, in order', () => {
        const expectedTexts = rows.flatMap((row) => [
          row.title,
          row.petName,
          hasBadges ? row.dueLabel : ` · ${row.shortDueLabel}`,
        ])

        const texts = listTexts(renderTree(snapshot, size))

        expect(texts.filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts)
      })

      it('links each row to its item', () => {
        const footnoteUrls = rows.length < 3 ? [URLS.reminders] : []

        expect(listUrls(renderTree(snapshot, size))).toEqual([
          ...leadingUrls,
          ...rows.map(({ url }) => url),
          ...footnoteUrls,
          ...trailingUrls,
        ])
      })
    })

    describe.each(MESSAGE_STATES)('$name', ({ snapshot, texts, url }) => {
      it('shows the message', () => {
        expect(listTexts(renderTree(snapshot, size))).toEqual(expect.arrayContaining(texts))
      })

      it('links the message', () => {
        expect(listUrls(renderTree(snapshot, size))).toEqual([...leadingUrls, url, ...trailingUrls])
      })
    })

    it.each([...LIST_STATES, ...MESSAGE_STATES])('fits the height: $name', ({ snapshot }) => {
      expect(measureMinimumHeight(renderTree(snapshot, size))).toBeLessThanOrEqual(size.height)
    })

    it('reads a row as one sentence', () => {
      expect(listTapAreas(renderTree(FULL_SNAPSHOT, size))).toContainEqual({
        url: URLS.vaccine,
        label: 'Bordetella for Biscuit, 3 days overdue',
      })
    })

    it('truncates every text to one line', () => {
      const nodes = listNodes(renderTree(FULL_SNAPSHOT, size))

      const limits = nodes.flatMap(({ props }) =>
        props.text ? `${props.maxLines} ${props.truncate}` : [],
      )

      expect(new Set(limits)).toEqual(new Set(['1 END']))
    })

    it.each([
      ['light', LIGHT_THEME],
      ['dark', DARK_THEME],
    ])("has the app's %s page colour", (colorScheme, theme) => {
      const { props } = renderTree(FULL_SNAPSHOT, size, colorScheme)

      expect(props.backgroundColor).toBe(theme.colors.page)
    })
  },
)
