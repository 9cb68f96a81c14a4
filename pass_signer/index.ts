import { readFileSync } from 'node:fs'
import { env } from 'node:process'
import { parseCredentials } from './credentials'
import { createSignerServer } from './server'

function readPemFile(variableName: string): string {
  const path = env[variableName]
  if (!path) throw new Error(`${variableName} is not set; expected the path of a PEM file`)
  return readFileSync(path, 'utf8')
}

function readInteger(variableName: string, defaultValue: number): number {
  const text = env[variableName] || String(defaultValue)
  if (!/^\d+$/.test(text)) throw new Error(`${variableName} is "${text}"; expected an integer`)
  return Number(text)
}

const credentials = parseCredentials({
  certificate: readPemFile('PASS_CERTIFICATE_PATH'),
  privateKey: readPemFile('PASS_PRIVATE_KEY_PATH'),
  wwdrCertificate: readPemFile('WWDR_CERTIFICATE_PATH'),
})
const host = env.HOST || '127.0.0.1'
const port = readInteger('PORT', 8080)

createSignerServer({ credentials, proxyCount: readInteger('PROXY_COUNT', 1) }).listen(
  port,
  host,
  () => console.log(`Signing ${credentials.identity.passTypeIdentifier} at http://${host}:${port}`),
)
