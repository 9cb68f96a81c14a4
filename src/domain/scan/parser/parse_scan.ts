import type { ParsedScan, PetMatch, ScanInput } from '../parsed_scan'
import { readMedications } from './medications/read_medications'
import { matchPet } from './pet/match_pet'
import { findPrintedSpecies } from './pet/printed_species'
import { analyzePages, containsText, type ScanPage } from './scan_document'
import { readVaccines } from './vaccines/read_vaccines'
import { readVisit } from './visit/read_visit'
import { ANIMAL_WORD, PATIENT_DETAIL } from './vocabulary/documents'
import { VACCINE_PRODUCT } from './vocabulary/vaccines'
import { readWeight } from './weight/read_weight'

const EMPTY_SCAN: ParsedScan = {
  readable: true,
  pet: { status: 'unmatched' },
  vaccines: [],
  visit: null,
  weight: null,
  medications: [],
}

/** Four Latin letters or digits, or two letters of another script. OCR noise is shorter. */
const LEGIBLE_WORD = /[a-z\d]{4}|[\u0370-\u1fff\u3040-\ud7af]{2}/

/** Reads the records in the OCR text of one document. It never throws on `pages`. */
export function parseScan({ pages: ocrPages, pets, today, locale }: ScanInput): ParsedScan {
  const pages = analyzePages(ocrPages, locale)
  if (!containsText(pages, LEGIBLE_WORD)) return { ...EMPTY_SCAN, readable: false }

  const isAboutAnimal = containsText(pages, ANIMAL_WORD) || containsText(pages, VACCINE_PRODUCT)
  let pet = matchPet(pages, pets)
  if (!isAboutAnimal) {
    if (pet.status !== 'matched') return EMPTY_SCAN
    // The patient can be a person with the pet's name.
    pet = { status: 'uncertain', petIds: [pet.petId] }
  }

  const matchedPet = pets.find(({ id }) => pet.status === 'matched' && id === pet.petId)
  const species = matchedPet?.species ?? findPrintedSpecies(pages)
  const isPatientUncertain = !isAboutAnimal || !hasOnePatient(pet, pages)
  const visit = readVisit(pages, { today, locale, isPatientUncertain })
  const context = { today, locale, species, visit, isPatientUncertain }
  return {
    readable: true,
    pet,
    vaccines: readVaccines(pages, context),
    visit,
    weight: readWeight(pages, context),
    medications: readMedications(pages, context),
  }
}

function hasOnePatient(pet: PetMatch, pages: readonly ScanPage[]): boolean {
  if (pet.status === 'unmatched') return containsText(pages, PATIENT_DETAIL)
  return pet.status !== 'uncertain' || pet.petIds.length === 1
}
