import type { ConfigPlugin } from 'expo/config-plugins'

const withPrivateTextRecognition: ConfigPlugin = (config) => config

export default withPrivateTextRecognition
