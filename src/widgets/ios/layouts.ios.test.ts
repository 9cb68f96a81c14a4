import { readFileSync } from 'node:fs'
import { DARK_THEME, LIGHT_THEME } from '@/theme/colors'
import {
  buildWidgetRuntime,
  listAccessibilityLabels,
  listLinks,
  listModifiers,
  listNodes,
  listTexts,
  loadWidgetLayout,
} from '../../../test/support/ios_widget_runtime'
import {
  describeWidgetOn,
  FULL_SNAPSHOT,
  LIST_STATES,
  MESSAGE_STATES,
  URLS,
} from '../../../test/support/widget_states'
import { toHomeScreenProps, toLockScreenProps } from './widget_props'

const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge']
const LOCK_SCREEN_FAMILIES = ['accessoryRectangular', 'accessoryCircular', 'accessoryInline']
const FAMILIES = [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES]
const PROPS_CONTEXT = { scheme: 'tailkeep', getArtworkUri: (species) => `file:///${species}.png` }
const PLACEHOLDER = undefined
const [SINGLE_ITEM_STATE, ...MULTIPLE_ITEM_STATES] = LIST_STATES
const SNAPSHOTS = [...LIST_STATES, ...MESSAGE_STATES].map(({ snapshot }) => snapshot)

const runtime = buildWidgetRuntime()
const releaseLayouts = loadLayouts({ isDev: false })

function loadLayouts(options) {
  return {
    homeScreen: loadWidgetLayout(runtime, require.resolve('./home_screen_layout'), options),
    lockScreen: loadWidgetLayout(runtime, require.resolve('./lock_screen_layout'), options),
  }
}

function renderFamily(widgetFamily, snapshot, environment = {}, layouts = releaseLayouts) {
  const [renderLayout, toProps] = HOME_SCREEN_FAMILIES.includes(widgetFamily)
    ? [layouts.homeScreen, toHomeScreenProps]
    : [layouts.lockScreen, toLockScreenProps]
  const props = snapshot === PLACEHOLDER ? {} : toProps(describeWidgetOn(snapshot), PROPS_CONTEXT)
  return renderLayout(props, {
    widgetFamily,
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...environment,
  })
}

function renderAllStates(family) {
  return [...SNAPSHOTS, PLACEHOLDER].map((snapshot) => renderFamily(family, snapshot))
}

function listWidgetUrls(tree) {
  return listModifiers(tree, 'widgetURL').map(({ url }) => url)
}

function readSwiftSource(...paths) {
  return paths.map((path) => readFileSync(`node_modules/${path}.swift`, 'utf8')).join('\n')
}

describe.each(['systemMedium', 'systemLarge'])('%s', (family) => {
  describe.each(LIST_STATES)('$name', ({ snapshot, rows }) => {
    it('shows the item, pet and due label of each row, in order', () => {
      const expectedTexts = rows.flatMap((row) => [row.title, row.petName, row.dueLabel])

      const texts = listTexts(renderFamily(family, snapshot))

      expect(texts.filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts)
    })

    it('links the heading, SOS and each row', () => {
      const links = listLinks(renderFamily(family, snapshot))

      expect(links).toEqual([URLS.reminders, URLS.emergency, ...rows.map(({ url }) => url)])
    })
  })

  describe.each(MESSAGE_STATES)('$name', ({ snapshot, texts, url }) => {
    it('shows the message under the header', () => {
      expect(listTexts(renderFamily(family, snapshot))).toEqual(['Coming up', 'SOS', ...texts])
    })

    it("keeps SOS beside the message's link", () => {
      expect(listLinks(renderFamily(family, snapshot))).toEqual([
        URLS.reminders,
        URLS.emergency,
        url,
      ])
    })
  })

  it("shows each pet's artwork", () => {
    const nodes = listNodes(renderFamily(family, FULL_SNAPSHOT))

    expect(nodes.flatMap(({ props }) => props.uiImage ?? [])).toEqual([
      'file:///dog.png',
      'file:///cat.png',
      'file:///dog.png',
    ])
  })
})

describe('systemSmall', () => {
  it.each(MULTIPLE_ITEM_STATES)('shows a short line for each row: $name', ({ snapshot, rows }) => {
    expect(listTexts(renderFamily('systemSmall', snapshot))).toEqual(
      expect.arrayContaining(
        rows.flatMap((row) => [row.title, row.petName, ` · ${row.shortDueLabel}`]),
      ),
    )
  })

  it('shows an only item with its full due label', () => {
    const tree = renderFamily('systemSmall', SINGLE_ITEM_STATE.snapshot)

    expect(listTexts(tree)).toEqual(['Bordetella', 'Biscuit', '3 days overdue'])
  })

  it.each(LIST_STATES)('links each row: $name', ({ snapshot, rows }) => {
    expect(listLinks(renderFamily('systemSmall', snapshot))).toEqual(rows.map(({ url }) => url))
  })

  it.each(MESSAGE_STATES)('shows the message: $name', ({ snapshot, texts }) => {
    expect(listTexts(renderFamily('systemSmall', snapshot))).toEqual(texts)
  })
})

describe.each(HOME_SCREEN_FAMILIES)('%s', (family) => {
  it.each([
    ['light', LIGHT_THEME],
    ['dark', DARK_THEME],
  ])("has the app's %s page colour", (colorScheme, theme) => {
    const tree = renderFamily(family, FULL_SNAPSHOT, { colorScheme })

    expect(listModifiers(tree, 'containerBackground')[0].style.color).toBe(theme.colors.page)
  })

  it.each(['accented', 'vibrant'])('has no opaque fill when %s', (widgetRenderingMode) => {
    const trees = SNAPSHOTS.map((snapshot) =>
      renderFamily(family, snapshot, { widgetRenderingMode }),
    )

    const fills = trees.flatMap((tree) => listModifiers(tree, 'background'))

    expect(fills.filter(({ style }) => /^#\w{6}$/.test(style.color))).toEqual([])
  })

  it.each(MULTIPLE_ITEM_STATES)(
    'has a footnote only under a short list: $name',
    ({ snapshot, rows }) => {
      const texts = listTexts(renderFamily(family, snapshot))

      expect(texts.includes('Nothing else is due')).toBe(rows.length < 3)
    },
  )

  it('paints its own background on iOS 16', () => {
    const tree = renderFamily(family, FULL_SNAPSHOT, { widgetContentMargins: undefined })

    expect(listModifiers(tree, 'background')[0].style.color).toBe(LIGHT_THEME.colors.page)
  })

  it('opens Reminders from a tap outside the rows', () => {
    expect(listWidgetUrls(renderFamily(family, FULL_SNAPSHOT))).toEqual([URLS.reminders])
  })

  it('reads each row as one sentence', () => {
    expect(listAccessibilityLabels(renderFamily(family, FULL_SNAPSHOT)).slice(-3)).toEqual([
      'Bordetella for Biscuit, 3 days overdue',
      'Thyroid refill for Moss, In 4 days',
      'Flea and tick for Biscuit, Mar 18',
    ])
  })

  it('words its placeholder as the never-launched state', () => {
    const { title, detail } = describeWidgetOn('missing')

    expect(listTexts(renderFamily(family, PLACEHOLDER))).toEqual([title, detail])
  })
})

describe('lock screen', () => {
  describe.each(LIST_STATES)('$name', ({ snapshot, rows: [row] }) => {
    it('shows the first item on three lines', () => {
      const tree = renderFamily('accessoryRectangular', snapshot)

      expect(listTexts(tree)).toEqual([row.title, row.petName, row.dueLabel])
    })

    it('shows the first item on one line', () => {
      const tree = renderFamily('accessoryInline', snapshot)

      expect(listTexts(tree)).toEqual([`Overdue · ${row.title} · ${row.petName}`])
    })

    it.each([
      ['accessoryRectangular', row.url],
      ['accessoryInline', row.url],
      ['accessoryCircular', URLS.reminders],
    ])('links %s to %s', (family, expectedUrl) => {
      expect(listWidgetUrls(renderFamily(family, snapshot))).toEqual([expectedUrl])
    })
  })

  describe.each(MESSAGE_STATES)('$name', ({ snapshot, texts }) => {
    it.each([
      ['accessoryRectangular', texts],
      ['accessoryInline', [texts[0]]],
      ['accessoryCircular', []],
    ])('shows what fits of the message in %s', (family, expectedTexts) => {
      expect(listTexts(renderFamily(family, snapshot))).toEqual(expectedTexts)
    })
  })

  it('counts the urgent items in the circle', () => {
    expect(listTexts(renderFamily('accessoryCircular', FULL_SNAPSHOT))).toEqual(['2'])
  })

  it("reads out what the circle's number counts", () => {
    const tree = renderFamily('accessoryCircular', FULL_SNAPSHOT)

    expect(listAccessibilityLabels(tree)).toEqual(['2 overdue or due within 7 days'])
  })
})

describe.each(FAMILIES)('%s in the native renderer', (family) => {
  it.each(MESSAGE_STATES)("opens the message's link from anywhere: $name", ({ snapshot, url }) => {
    expect(listWidgetUrls(renderFamily(family, snapshot))).toEqual([url])
  })

  it('has the container background that iOS 17 requires, in every state', () => {
    const counts = renderAllStates(family).map(
      (tree) => listModifiers(tree, 'containerBackground').length,
    )

    expect(new Set(counts)).toEqual(new Set([1]))
  })

  it('uses only views that the extension can draw', () => {
    const source = readSwiftSource('expo-widgets/ios/Widgets/DynamicView')

    const nodes = renderAllStates(family).flatMap(listNodes)

    expect(nodes.filter(({ type }) => !source.includes(`case "${type}":`))).toEqual([])
  })

  it('uses only modifiers that the extension applies', () => {
    const source = readSwiftSource(
      '@expo/ui/ios/Modifiers/ViewModifierRegistry',
      '@expo/ui/ios/Modifiers/View+ModifierArray',
      'expo-widgets/ios/Widgets/WidgetModifiers',
    )

    const modifiers = renderAllStates(family).flatMap((tree) => listModifiers(tree))

    expect(modifiers.filter(({ $type }) => !source.includes(`"${$type}"`))).toEqual([])
  })

  it('gives text only modifiers that can be applied twice', () => {
    const idempotentTypes = ['font', 'foregroundStyle', 'lineLimit']
    const nodes = renderAllStates(family).flatMap(listNodes)

    const modifiers = nodes.flatMap((node) => (node.type === 'TextView' ? listModifiers(node) : []))

    expect(modifiers.filter(({ $type }) => !idempotentTypes.includes($type))).toEqual([])
  })

  it('renders the same text from a development bundle', () => {
    const tree = renderFamily(family, FULL_SNAPSHOT, {}, loadLayouts({ isDev: true }))

    expect(listTexts(tree)).toEqual(listTexts(renderFamily(family, FULL_SNAPSHOT)))
  })
})
