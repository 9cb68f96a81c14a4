import * as yup from 'yup'
import { createTextSchema, lineSchema } from '../common/field_schemas'
import { cleanPastedText } from '../common/pasted_text'

const MAX_ADDRESS_LENGTH = 2000
const SECURE_SCHEME = /^(https|davs|webdavs):\/*/i
const INSECURE_SCHEME = /^(http|dav|webdav):\//i

export interface ConnectFormValues {
  address: string
  username: string
  password: string
}

/** Returns an HTTPS URL without credentials, query or trailing slash, or null if `text` is none. */
export function parseServerAddress(text: string): string | null {
  const cleanText = cleanPastedText(text.normalize('NFKC'))
  const address = cleanText.replace(SECURE_SCHEME, '')
  const hasOtherScheme = /^[a-z][\w+.-]*:\//i.test(address)
  // An email address would parse as a user and a host, and send the password to the mail provider.
  const isEmailAddress = /^[^/]*@[^/]*\/?$/.test(cleanText)
  if (hasOtherScheme || isEmailAddress || !/^[^\s/]+(\/|$)/.test(address)) return null
  try {
    const { host, pathname } = new URL(`https://${address}`)
    return `https://${host.toLowerCase()}${pathname.replace(/\/+$/, '')}`
  } catch {
    return null
  }
}

export const connectSchema = yup.object({
  address: createTextSchema(MAX_ADDRESS_LENGTH)
    .required("Enter your cloud's address.")
    .test('address', (text, { createError }) => {
      if (!text || text.length > MAX_ADDRESS_LENGTH || parseServerAddress(text)) return true
      return createError({
        message: INSECURE_SCHEME.test(cleanPastedText(text))
          ? 'Use an address that starts with https://, so that your password stays private.'
          : 'Enter a web address, such as cloud.example.com.',
      })
    }),
  username: lineSchema.required('Enter your username.'),
  password: lineSchema.required('Enter your app password.'),
})
