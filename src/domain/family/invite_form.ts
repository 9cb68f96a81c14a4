import * as yup from 'yup'
import { lineSchema } from '../common/field_schemas'

/** Also reads "Sam <sam@example.com>" and "mailto:" links. Returns null unless there is one address. */
export function parseEmailAddress(text: string): string | null {
  const addresses = text.split(/[\s<>,;:"]+/).filter((word) => word.includes('@'))
  const address = addresses.length === 1 ? addresses[0]?.replace(/\.$/, '') : undefined
  return address && /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(address) ? address.toLowerCase() : null
}

export const inviteSchema = yup.object({
  email: lineSchema
    .required('Enter their email address.')
    .test(
      'email',
      'Enter one email address, such as sam@example.com.',
      (text) => !text || parseEmailAddress(text) !== null,
    ),
})
