import plist from '@expo/plist'
import { XMLParser } from 'fast-xml-parser'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

export const PLATFORMS = ['ios', 'android']

const REPEATED_ELEMENTS = ['uses-permission', 'receiver', 'service', 'meta-data', 'activity']

export function readText(path) {
  return readFileSync(path, 'utf8')
}

export function readPlist(path) {
  return plist.parse(readText(path))
}

export function readXml(path) {
  const options = {
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
  }
  return new XMLParser(options).parse(readText(path))
}

export function readAndroidManifest() {
  return readXml('android/app/src/main/AndroidManifest.xml').manifest
}

export function readExportMetadata(platform) {
  return JSON.parse(readText('dist/metadata.json')).fileMetadata[platform]
}

/** Returns the path of each bundled module, from the repository root and with a leading slash. */
export function readBundledModules(platform) {
  return JSON.parse(readText(`dist/${readExportMetadata(platform).bundle}.map`)).sources
}

function runExpoTool(toolName, commandArguments, variables) {
  const allArguments = [require.resolve(`expo/bin/${toolName}`), ...commandArguments, '--json']
  const options = { env: { ...process.env, ...variables } }
  return JSON.parse(execFileSync(process.execPath, allArguments, options))
}

/** Returns the app config as prebuild would resolve it under the environment `variables`. */
export function introspectConfig(variables) {
  return runExpoTool('cli', ['config', '--type', 'introspect'], variables)
}

/** `platform` is 'apple' or 'android'. */
export function listAutolinkedModules(platform) {
  return runExpoTool('autolinking', ['resolve', '--platform', platform]).modules
}
