import * as yup from 'yup'
import { createTextSchema, lineSchema } from '../common/field_schemas'
import { cleanPastedText } from '../common/pasted_text'
import { getHostName } from '../sync/cloud_account'

/** An OpenAI-compatible chat completions endpoint. */
export interface InsightsEndpoint {
  /** The full URL that requests are posted to. */
  address: string
  model: string
}

export interface EndpointFormValues extends InsightsEndpoint {
  key: string
}

/** With the address, this keeps the stored value under the 2,048 bytes that some keychains allow. */
const MAX_KEY_LENGTH = 1500
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']
const RESOURCE_PATH_PATTERN = /\/(chat\/completions|completions|responses|models)$/
const INVALID_ADDRESS_MESSAGE = 'Enter a web address, such as https://ai.example.com/v1.'

function parseUrl(text: string): URL | null {
  const address = cleanPastedText(text.normalize('NFKC')).replace(/^POST\s+/, '')
  if (/\s/.test(address)) return null
  try {
    const url = new URL(/^(https?:|\w+:\/\/)/i.test(address) ? address : `https://${address}`)
    return ['https:', 'http:'].includes(url.protocol) ? url : null
  } catch {
    return null
  }
}

/** Returns the chat completions URL for a host, a base URL or a full URL; null for other text. */
export function normalizeAddress(text: string): string | null {
  const url = parseUrl(text)
  if (!url) return null
  const path = url.pathname.replace(/\/+$/, '') || '/v1'
  return `${url.origin}${path.replace(RESOURCE_PATH_PATTERN, '')}/chat/completions${url.search}`
}

export function normalizeKey(text: string): string {
  return cleanPastedText(text).replace(/^(Authorization:\s*)?Bearer\s+/i, '')
}

export function getEndpointHost({ address }: InsightsEndpoint): string {
  return getHostName(address)
}

function findAddressError(text: string): string | undefined {
  const url = parseUrl(text)
  if (!url) return INVALID_ADDRESS_MESSAGE
  if (url.username || url.password || /(key|token)=/i.test(url.search)) {
    return 'Take the sign-in details out of the address. The key has its own field.'
  }
  if (LOOPBACK_HOSTS.includes(url.hostname)) return undefined
  if (!/[.:]/.test(url.hostname)) return INVALID_ADDRESS_MESSAGE
  if (url.protocol === 'https:') return undefined
  return 'Use an address that starts with https://, so that your key and records are encrypted.'
}

export const endpointSchema = yup.object({
  address: lineSchema
    .required("Enter the service's address.")
    .test('address', (text, { createError }) => {
      const message = text && findAddressError(text)
      return message ? createError({ message }) : true
    }),
  model: lineSchema.required("Enter the model's name."),
  key: createTextSchema(MAX_KEY_LENGTH).test(
    'headerValue',
    'A key has no spaces or special letters. Copy it again from your service.',
    (text = '') => /^[!-~]*$/.test(normalizeKey(text)),
  ),
})

export function toEndpoint(values: EndpointFormValues): InsightsEndpoint {
  const address = normalizeAddress(values.address)
  if (address === null) throw new Error('values.address is not an HTTP or HTTPS URL')
  return { address, model: values.model.trim() }
}
