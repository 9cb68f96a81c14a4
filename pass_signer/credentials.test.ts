import { createThrowawayPems } from '../scripts/export_samples/throwaway_signer'
import { parseCredentials } from './credentials'

const PEMS = createThrowawayPems()
const OTHER_PEMS = createThrowawayPems()

it.each([
  ['privateKey', 'privateKey does not belong to certificate'],
  ['wwdrCertificate', 'certificate was not issued by wwdrCertificate'],
])('refuses an unrelated %s', (name, expectedMessage) => {
  expect(() => parseCredentials({ ...PEMS, [name]: OTHER_PEMS[name] })).toThrow(expectedMessage)
})
