import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime'

const TRANSPORT_SERVICES = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
]
const TRANSPORT_RECEIVERS = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver']

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string }
}

/** Adds markers that make the manifest merger drop `classNames` from every library's manifest. */
function addRemovalMarkers(
  components: ManifestComponent[] = [],
  classNames: string[],
): ManifestComponent[] {
  const names = classNames.map((className) => `${TRANSPORT_PACKAGE}.${className}`)
  return [
    ...components.filter(({ $ }) => !names.includes($['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ]
}

/** ML Kit has no opt-out from its usage metrics, so this removes the transport that uploads them. */
const withPrivateTextRecognition: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.service = addRemovalMarkers(application.service, TRANSPORT_SERVICES)
    application.receiver = addRemovalMarkers(application.receiver, TRANSPORT_RECEIVERS)
    return modConfig
  })

export default withPrivateTextRecognition
