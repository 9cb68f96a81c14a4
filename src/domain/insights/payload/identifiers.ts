import { getHouseholdRecords, type VaultIndex } from '../../vault/vault_index'

/** A value that must not leave the device. */
export interface Identifier {
  kind: 'name' | 'organization' | 'number'
  value: string
}

/** Returns the identifying values of the whole household, recently deleted pets included. */
function collectIdentifiers(index: VaultIndex): Identifier[] {
  return [
    ...getHouseholdRecords(index, 'pet').flatMap((pet) => [
      ...toIdentifiers('name', pet.name),
      ...toIdentifiers('organization', pet.insurer, pet.microchipRegistry),
      ...toIdentifiers('number', pet.microchipNo, pet.policyNo),
    ]),
    ...getHouseholdRecords(index, 'vet').flatMap((vet) => [
      ...toIdentifiers('organization', vet.name, vet.clinic, vet.address),
      ...toIdentifiers('number', vet.phone),
    ]),
    ...getHouseholdRecords(index, 'ownerContact').flatMap((contact) => [
      ...toIdentifiers('name', contact.name, contact.backupName),
      ...toIdentifiers('number', contact.phone, contact.backupPhone),
    ]),
    ...getHouseholdRecords(index, 'member').flatMap((member) =>
      toIdentifiers('name', member.displayLabel),
    ),
  ]
}

/** Returns the identifiers in `index` that are not among `knownIdentifiers`. */
export function findNewIdentifiers(
  index: VaultIndex,
  knownIdentifiers: readonly Identifier[],
): Identifier[] {
  const knownKeys = new Set(knownIdentifiers.map(getKey))
  return collectIdentifiers(index).filter((identifier) => !knownKeys.has(getKey(identifier)))
}

function getKey({ kind, value }: Identifier): string {
  return `${kind}:${value}`
}

function toIdentifiers(kind: Identifier['kind'], ...values: (string | undefined)[]): Identifier[] {
  return values.flatMap((value) => (value ? { kind, value } : []))
}
