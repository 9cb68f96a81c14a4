import { readAndroidManifest, readText, readXml } from './build_output'

const manifest = readAndroidManifest()
const SECURE_STORE_EXCLUSION = { exclude: { domain: 'sharedpref', path: 'SecureStore.xml' } }

function readReferencedXml(attribute) {
  return readXml(`android/app/src/main/res/${manifest.application[attribute].slice(1)}.xml`)
}

it('requests only the permissions in use', () => {
  const requested = manifest['uses-permission'].filter(
    (permission) => permission['tools:node'] !== 'remove',
  )

  expect(requested.map((permission) => permission['android:name']).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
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
