// The parsers of typed input. Each returns null for text that it cannot read.
export { normalizePhoneNumber } from './contacts/phone_number'
export { parseCostCents } from './visits/cost'
export { parseWeightGrams } from './weight/weight_input'
