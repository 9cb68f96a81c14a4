import { countDays, countMonths, type CalendarDate } from '../calendar/calendar_date'
import { formatCount } from '../common/text'
import type { Pet, Sex, Species } from './pet'

export const SPECIES_LABELS: Record<Species, string> = {
  dog: 'Dog',
  cat: 'Cat',
  bird: 'Bird',
  rabbit: 'Rabbit',
  reptile: 'Reptile',
  other: 'Other',
}

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' }

/** Puppy and kitten vaccines are scheduled in weeks until about this age. */
const MAX_MONTHS_SHOWN_AS_WEEKS = 3

/** Returns "9 weeks", "8 months" or "4 years". A deceased pet stops ageing. */
export function formatAge(pet: Pet, today: CalendarDate): string | undefined {
  if (!pet.birthDate) return undefined
  const endDate = pet.deceasedOn ?? today
  const monthCount = countMonths(pet.birthDate, endDate)
  if (monthCount >= 12) return formatCount(Math.floor(monthCount / 12), 'year')
  if (monthCount > MAX_MONTHS_SHOWN_AS_WEEKS) return formatCount(monthCount, 'month')

  const dayCount = Math.max(0, countDays(pet.birthDate, endDate))
  return dayCount < 7 ? formatCount(dayCount, 'day') : formatCount(Math.floor(dayCount / 7), 'week')
}

/** Returns "Female, spayed", "Male" or "Neutered". */
export function describeSex({ sex, isNeutered }: Pet): string | undefined {
  if (!sex) return isNeutered ? 'Neutered' : undefined
  if (!isNeutered) return SEX_LABELS[sex]
  return sex === 'female' ? 'Female, spayed' : 'Male, neutered'
}

/** Returns the breed, or the species when no breed is recorded. */
export function describeBreed({ breed, species }: Pet): string {
  return breed ?? (species === 'other' ? 'Pet' : SPECIES_LABELS[species])
}
