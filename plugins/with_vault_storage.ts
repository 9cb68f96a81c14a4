import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

/** The default of 6 MB holds about 10,000 records during a compaction. */
const DATABASE_SIZE_MB = '512'

/** Keystore keys are not backed up, so a restored SecureStore could not be decrypted. */
const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml"/>'

const BACKUP_RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup><device-transfer>${EXCLUSION}</device-transfer></data-extraction-rules>`,
  },
]

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    )
    return modConfig
  })

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await mkdir(directory, { recursive: true })
      for (const { name, xml } of BACKUP_RULES) await writeFile(join(directory, `${name}.xml`), xml)
      return modConfig
    },
  ])

const withBackupRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    for (const { attribute, name } of BACKUP_RULES) application.$[attribute] = `@xml/${name}`
    return modConfig
  })

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false
    return modConfig
  })

/** Lets AsyncStorage hold a large vault, and includes it in the device's own backup. */
const withVaultStorage: ConfigPlugin = (config) =>
  withPlugins(config, [
    withDatabaseSize,
    withBackupRuleFiles,
    withBackupRuleAttributes,
    withIosBackup,
  ])

export default withVaultStorage
