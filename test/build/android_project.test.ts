import { existsSync } from 'node:fs'
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/colors'
import { listAutolinkedModules, readAndroidManifest, readText, readXml } from './build_output'

const SOURCE_DIRECTORY = 'android/app/src/main'
const manifest = readAndroidManifest()
const SECURE_STORE_EXCLUSION = { exclude: { domain: 'sharedpref', path: 'SecureStore.xml' } }

function readReferencedXml(attribute) {
  return readXml(`${SOURCE_DIRECTORY}/res/${manifest.application[attribute].slice(1)}.xml`)
}

function readModuleManifests() {
  return listAutolinkedModules('android')
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readXml(path).manifest)
}

it('requests only the permissions in use, counting those of Expo modules', () => {
  const elements = [manifest, ...readModuleManifests()].flatMap(
    (source) => source['uses-permission'] ?? [],
  )
  const removals = elements.filter((element) => element['tools:node'] === 'remove')

  const names = new Set(elements.map((element) => element['android:name']))
  for (const removal of removals) names.delete(removal['android:name'])

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    // The image picker's camera requires this on Android 9 and earlier.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ])
})

it('backs up everything except credentials before Android 12', () => {
  expect(readReferencedXml('android:fullBackupContent')).toEqual({
    'full-backup-content': SECURE_STORE_EXCLUSION,
  })
})

it('backs up everything except credentials from Android 12', () => {
  expect(readReferencedXml('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': SECURE_STORE_EXCLUSION,
      'device-transfer': SECURE_STORE_EXCLUSION,
    },
  })
})

it("raises AsyncStorage's size limit", () => {
  expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512')
})

it.each([
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
])("removes the %s %s of ML Kit's metrics transport", (elementName, className) => {
  expect(manifest.application[elementName]).toContainEqual({
    'android:name': `com.google.android.datatransport.runtime.${className}`,
    'tools:node': 'remove',
  })
})

it("clears a recreated activity's launch URL before Expo reads it", () => {
  expect(readText(`${SOURCE_DIRECTORY}/java/app/tailkeep/MainActivity.kt`)).toMatch(
    /fun onCreate\([^}]*intent\.data = null[^}]*super\.onCreate/,
  )
})

it('does not mirror the layout for a right-to-left system language', () => {
  expect(readText(`${SOURCE_DIRECTORY}/res/values/strings.xml`)).toMatch(/supportsRTL[^>]*>false</)
})

it.each([
  ['values/styles.xml', '@color/colorAccent'],
  ['values/colors.xml', LIGHT_THEME.colors.primary],
  ['values-night/colors.xml', DARK_THEME.colors.primary],
])('sets the accent color in %s to %s', (path, expectedValue) => {
  expect(readText(`${SOURCE_DIRECTORY}/res/${path}`)).toContain(`"colorAccent">${expectedValue}<`)
})
