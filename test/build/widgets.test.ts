import { existsSync } from 'node:fs'
import metroConfig from '../../metro.config'
import {
  readAndroidManifest,
  readBundledModules,
  readPlist,
  readText,
  readXml,
} from './build_output'

const APP_GROUPS_KEY = 'com.apple.security.application-groups'
const ANDROID_SOURCES = 'android/app/src/main'

function findBundledModules(platform, pattern) {
  return readBundledModules(platform).filter((path) => pattern.test(path))
}

describe('iOS', () => {
  it('has the widget extension target', () => {
    expect(readText('ios/Tailkeep.xcodeproj/project.pbxproj')).toMatch(
      /productName = "?ExpoWidgetsTarget"?;[^}]*productType = "com.apple.product-type.app-extension"/,
    )
  })

  it.each(['Tailkeep', 'ExpoWidgetsTarget'])('gives %s the App Group', (target) => {
    const entitlements = readPlist(`ios/${target}/${target}.entitlements`)

    expect(entitlements[APP_GROUPS_KEY]).toEqual(['group.app.tailkeep'])
  })

  it.each([
    ['ComingUpWidget', '.systemSmall, .systemMedium, .systemLarge'],
    ['NextDueWidget', '.accessoryRectangular, .accessoryCircular, .accessoryInline'],
  ])('declares the families of %s', (name, families) => {
    expect(readText(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
      `.supportedFamilies([${families}])`,
    )
  })

  it('bundles both layouts', () => {
    expect(findBundledModules('ios', /src\/widgets\/ios\/\w+_layout/)).toHaveLength(2)
  })
})

describe('Android', () => {
  function readProvider() {
    return readXml(`${ANDROID_SOURCES}/res/xml/widgetprovider_comingupwidget.xml`)[
      'appwidget-provider'
    ]
  }

  it('declares the widget as a private receiver', () => {
    expect(readAndroidManifest().application.receiver).toContainEqual(
      expect.objectContaining({
        'android:name': '.widget.ComingUpWidget',
        'android:exported': 'false',
        'meta-data': [
          expect.objectContaining({ 'android:resource': '@xml/widgetprovider_comingupwidget' }),
        ],
      }),
    )
  })

  it('updates the widget every 30 minutes', () => {
    expect(readProvider()['android:updatePeriodMillis']).toBe('1800000')
  })

  it('lets the widget be resized both ways', () => {
    expect(readProvider()['android:resizeMode']).toBe('horizontal|vertical')
  })

  it.each([
    'java/app/tailkeep/widget/ComingUpWidget.java',
    'res/drawable/comingupwidget_preview.png',
    'assets/fonts/Prompt_400Regular.ttf',
    'assets/fonts/Prompt_500Medium.ttf',
  ])('has %s', (path) => {
    expect(existsSync(`${ANDROID_SOURCES}/${path}`)).toBe(true)
  })

  it('has the patch that gives each tap area its own request code', () => {
    const source = readText(
      'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    )

    expect(source).toContain('(id + ":" + clickableView.getId()).hashCode()')
  })

  it('bundles the headless task', () => {
    expect(findBundledModules('android', /android_widget_task/)).toHaveLength(1)
  })

  it('inlines requires, so that the headless task evaluates no screen', async () => {
    const { transform } = await metroConfig.transformer.getTransformOptions()

    expect(transform.inlineRequires).toBe(true)
  })

  it('bundles nothing of @expo/ui or expo-widgets, which throw on import', () => {
    expect(findBundledModules('android', /node_modules\/(@expo\/ui|expo-widgets)\//)).toEqual([])
  })
})
