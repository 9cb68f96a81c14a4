import { normalizeMicrochipNo } from '../../../pets/microchip'
import type { PetMatch, ScanPet } from '../../parsed_scan'
import { findSpans } from '../layout/span'
import { containsText, type ScanPage } from '../scan_document'
import { findNameEvidence, type NameEvidence } from './name_evidence'
import { findPrintedSpecies } from './printed_species'

/** Fifteen digits, of which OCR can lose one. */
const ISO_MICROCHIP = /(?<!\d)\d(?:[ .*-]?\d){13,14}(?!\d)/
const PATIENT_FIELD =
  /(?:^|\| )(?:patient|pet|animal|(?:patient|pet|animal|dog|cat)'?s? name|name of (?:pet|animal|dog|cat))(?::| \||$)/
const MIN_MICROCHIP_LENGTH = 9
const MAX_MISREAD_DIGIT_COUNT = 2

/** Matches by the patient's name, then by microchip. Any contradiction leaves it to the user. */
export function matchPet(pages: readonly ScanPage[], pets: readonly ScanPet[]): PetMatch {
  const { namedPets, isPatientName } = findNamedPets(pages, pets)
  const chippedPets = pets.filter((pet) => isMicrochipPrinted(pet, pages))
  const [namedPet, otherNamedPet] = namedPets
  const [chippedPet, otherChippedPet] = chippedPets
  const hasSeveralPatients = isPatientName && namedPets.some(({ name }) => name !== namedPet?.name)

  if (otherChippedPet || hasSeveralPatients) return toUncertain([...namedPets, ...chippedPets])
  if (chippedPet) {
    const petId = chippedPet.id
    if (namedPets.includes(chippedPet)) {
      return { status: 'matched', petId, evidence: 'nameAndMicrochip' }
    }
    return namedPet && isPatientName
      ? { status: 'conflict', namePetId: namedPet.id, microchipPetId: petId }
      : { status: 'matched', petId, evidence: 'microchip' }
  }
  if (!namedPet) return { status: 'unmatched' }
  if (otherNamedPet || !isPatientName || isNamesake(namedPet, pages)) return toUncertain(namedPets)
  return { status: 'matched', petId: namedPet.id, evidence: 'name' }
}

function toUncertain(pets: readonly ScanPet[]): PetMatch {
  return { status: 'uncertain', petIds: [...new Set(pets.map(({ id }) => id))] }
}

/** Returns the pets with the strongest kind of evidence, and whether it identifies a patient. */
function findNamedPets(
  pages: readonly ScanPage[],
  pets: readonly ScanPet[],
): { namedPets: ScanPet[]; isPatientName: boolean } {
  const evidence = pets.map(({ name }) => pages.flatMap((page) => findNameEvidence(name, page)))
  const filterPets = (kind: NameEvidence): ScanPet[] =>
    pets.filter((_, index) => evidence[index]?.includes(kind))

  const labelledPets = filterPets('labelled')
  if (labelledPets.length > 0) return { namedPets: labelledPets, isPatientName: true }
  const describedPets = filterPets('described')
  if (describedPets.length === 0) return { namedPets: filterPets('bare'), isPatientName: false }
  // A patient field that holds none of the names belongs to another animal.
  return { namedPets: describedPets, isPatientName: !containsText(pages, PATIENT_FIELD) }
}

function isMicrochipPrinted({ microchipNo }: ScanPet, pages: readonly ScanPage[]): boolean {
  const characters = microchipNo?.toLowerCase().match(/[a-z\d]/g) ?? []
  if (characters.length < MIN_MICROCHIP_LENGTH || !/\d/.test(characters.join(''))) return false
  return containsText(pages, new RegExp(`(?<!\\d)${characters.join('[ .*|-]{0,3}')}(?!\\d)`))
}

/** Whether the document is about an animal of another species, or with another microchip. */
function isNamesake(pet: ScanPet, pages: readonly ScanPage[]): boolean {
  const species = findPrintedSpecies(pages)
  if (species && pet.species !== 'other' && species !== pet.species) return true

  const microchipNo = normalizeMicrochipNo(pet.microchipNo ?? '') ?? ''
  const printedNumbers = pages
    .flatMap(({ rows }) => findSpans(rows, ISO_MICROCHIP))
    .map(({ text }) => normalizeMicrochipNo(text) ?? '')
  if (!ISO_MICROCHIP.test(microchipNo) || printedNumbers.length === 0) return false
  return printedNumbers.every((printedNo) => {
    const differences = [...printedNo].filter((digit, index) => digit !== microchipNo[index])
    return differences.length > MAX_MISREAD_DIGIT_COUNT
  })
}
