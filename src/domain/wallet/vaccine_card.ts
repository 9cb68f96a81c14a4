import { formatDate } from '../calendar/date_format'
import type { DisplayContext } from '../common/display_context'
import { formatPhoneNumber } from '../contacts/phone_number'
import type { DoseSummary } from '../export/dose_summary'
import type { PetHistory } from '../export/pet_history'
import { formatMicrochipNo } from '../pets/microchip'
import { describeBreed } from '../pets/pet_description'
import { DISCLAIMER } from '../settings/disclaimer'

// Wallet cuts off the end of a label that does not fit, and that word says what the date means.
const MAX_FRONT_DOSE_COUNT = 2
const MAX_FRONT_TITLE_LENGTH = 14

export type CardContext = Omit<DisplayContext, 'weightUnit'>

export interface CardField {
  label: string
  value: string
}

interface VaccineCardContent {
  /** A wallet replaces the pass that has the same serial number. */
  serialNumber: string
  petName: string
  identityFields: CardField[]
  frontDoseFields: CardField[]
  backFields: CardField[]
}

export interface VaccineCard extends VaccineCardContent {
  /** As `#RRGGBB`. */
  colors: Record<'background' | 'foreground' | 'label', string>
  /** Square SVG documents. */
  images: Record<'icon' | 'logo' | 'thumbnail', string>
}

/** A pass never updates itself, so it gives dates and never calls a vaccine current. */
export function getVaccineCardContent(
  history: PetHistory,
  context: CardContext,
): VaccineCardContent {
  const { pet, latestDoses } = history
  return {
    serialNumber: pet.id,
    petName: pet.name,
    identityFields: [
      { label: pet.breed ? 'Breed' : 'Species', value: describeBreed(pet) },
      { label: 'Microchip', value: formatMicrochipNo(pet.microchipNo ?? '') },
    ].filter(({ value }) => value),
    frontDoseFields: latestDoses
      .slice(0, MAX_FRONT_DOSE_COUNT)
      .map((dose) => toFrontDoseField(dose, context.locale)),
    backFields: getBackFields(history, context),
  }
}

function toFrontDoseField({ title, vaccine, validity }: DoseSummary, locale: string): CardField {
  const qualifier = { current: 'until', expired: 'expired', unknown: 'given' }[validity]
  return {
    label: `${truncateTitle(title)} ${qualifier}`,
    value: formatDate(vaccine.expiresOn ?? vaccine.givenOn, locale),
  }
}

function truncateTitle(title: string): string {
  const prefix = [...title].slice(0, MAX_FRONT_TITLE_LENGTH).join('')
  return prefix === title ? title : `${prefix.trimEnd()}…`
}

function toBackDoseField({ title, vaccine, validity }: DoseSummary, locale: string): CardField {
  const expiryVerb = validity === 'expired' ? 'Expired' : 'Expires'
  const expiry = vaccine.expiresOn
    ? `${expiryVerb} ${formatDate(vaccine.expiresOn, locale)}`
    : 'No expiry recorded'
  return { label: title, value: `Given ${formatDate(vaccine.givenOn, locale)}\n${expiry}` }
}

function getBackFields(
  { pet, latestDoses, owner, emergencyVets }: PetHistory,
  { today, locale, regionCode }: CardContext,
): CardField[] {
  function describeContact({ name, phone }: { name?: string; phone?: string } = {}): string {
    return [name, phone && formatPhoneNumber(phone, regionCode)].filter(Boolean).join('\n')
  }

  return [
    ...latestDoses.map((dose) => toBackDoseField(dose, locale)),
    { label: 'Allergies', value: pet.allergies ?? '' },
    { label: 'Owner', value: describeContact(owner) },
    ...emergencyVets.map((vet) => ({ label: 'Emergency vet', value: describeContact(vet) })),
    { label: 'Card created', value: formatDate(today, locale) },
    { label: 'Please note', value: DISCLAIMER },
  ].filter(({ value }) => value)
}
