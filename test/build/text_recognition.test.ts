import { execFileSync } from 'node:child_process'
import { readAndroidManifest } from './build_output'

describe('text recognition', () => {
  it.each([
    ['service', 'backends.TransportBackendDiscovery'],
    ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
  ])("removes the %s %s of ML Kit's metrics transport", (elementName, className) => {
    expect(readAndroidManifest().application[elementName]).toContainEqual({
      'android:name': `com.google.android.datatransport.runtime.${className}`,
      'tools:node': 'remove',
    })
  })

  it.each(['apple', 'android'])('autolinks the native module on %s', (platform) => {
    const resolution = execFileSync(
      'node_modules/.bin/expo-modules-autolinking',
      ['resolve', '--json', '--platform', platform],
      { encoding: 'utf8' },
    )

    expect(resolution).toContain('DocumentReaderModule')
  })
})
