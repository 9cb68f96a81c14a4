import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins'

const KOTLIN_SOURCE = `\
    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) intent.data = null`

/**
 * Android recreates an activity with the intent that first started it, so a widget's link would be
 * followed again days later.
 */
const withSingleUseLaunchUrl: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'single-use-launch-url',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents
    return modConfig
  })

export default withSingleUseLaunchUrl
