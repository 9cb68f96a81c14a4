import type { CardField, VaccineCard } from './vaccine_card'

/** The values that Wallet requires to match the signing certificate. */
export interface PassIdentity {
  passTypeIdentifier: string
  teamIdentifier: string
}

/** Returns the content of `pass.json`. `nonce` keeps it from being guessed from its hash. */
export function createPassDefinition(
  card: VaccineCard,
  { passTypeIdentifier, teamIdentifier }: PassIdentity,
  nonce: string,
): object {
  return {
    formatVersion: 1,
    passTypeIdentifier,
    teamIdentifier,
    serialNumber: card.serialNumber,
    organizationName: 'Tailkeep',
    logoText: 'Tailkeep',
    description: `Vaccine card for ${card.petName}`,
    backgroundColor: toRgbTriple(card.colors.background),
    foregroundColor: toRgbTriple(card.colors.foreground),
    labelColor: toRgbTriple(card.colors.label),
    generic: {
      headerFields: [{ key: 'kind', value: 'Vaccine card' }],
      primaryFields: [{ key: 'name', value: card.petName }],
      secondaryFields: addFieldKeys('identity', card.identityFields),
      auxiliaryFields: addFieldKeys('dose', card.frontDoseFields),
      backFields: addFieldKeys('back', card.backFields),
    },
    userInfo: { nonce },
  }
}

/** Wallet rejects a pass in which two fields share a key. */
function addFieldKeys(keyPrefix: string, fields: readonly CardField[]): object[] {
  return fields.map((field, index) => ({ key: `${keyPrefix}-${index}`, ...field }))
}

function toRgbTriple(hexColor: string): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16))
  return `rgb(${channels.join(', ')})`
}
