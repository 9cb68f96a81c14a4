import * as yup from 'yup'
import type { CalendarDate, Timestamp } from '../calendar/calendar_date'
import {
  createPastDateSchema,
  createTextSchema,
  lineSchema,
  noteSchema,
} from '../common/field_schemas'
import { toOptionalText } from '../common/text'
import type { Draft, RecordMetadata } from '../vault/record_metadata'
import { normalizeMicrochipNo } from './microchip'

export const SPECIES = ['dog', 'cat', 'bird', 'rabbit', 'reptile', 'other'] as const
export type Species = (typeof SPECIES)[number]

export const SEXES = ['female', 'male'] as const
export type Sex = (typeof SEXES)[number]

export const AVATAR_COLORS = ['peach', 'mint', 'lilac', 'sky', 'rose', 'slate'] as const
export type AvatarColor = (typeof AVATAR_COLORS)[number]

const MAX_NAME_LENGTH = 40

export interface Pet extends RecordMetadata {
  type: 'pet'
  name: string
  species: Species
  avatarColor: AvatarColor
  createdAt: Timestamp
  breed?: string
  sex?: Sex
  isNeutered?: boolean
  birthDate?: CalendarDate
  deceasedOn?: CalendarDate
  photoPath?: string
  microchipNo?: string
  microchipRegistry?: string
  insurer?: string
  policyNo?: string
  emergencyVetId?: string
  allergies?: string
  conditions?: string
  feedingNotes?: string
  careNotes?: string
}

export interface PetFormValues {
  name: string
  species: Species
  avatarColor: AvatarColor
  breed: string
  sex: Sex | ''
  isNeutered: boolean
  birthDate: CalendarDate
  /** The stored photo, until the user removes it. */
  photoPath: string
  /** A photo that the user has just picked. It replaces `photoPath` on save. */
  pickedPhotoUri: string
  microchipNo: string
  microchipRegistry: string
  insurer: string
  policyNo: string
  emergencyVetId: string
  allergies: string
  conditions: string
  feedingNotes: string
  careNotes: string
}

export function getNextAvatarColor(petCount: number): AvatarColor {
  return AVATAR_COLORS[petCount % AVATAR_COLORS.length] ?? 'peach'
}

export function createPetSchema(today: CalendarDate): yup.Schema {
  return yup.object({
    name: createTextSchema(MAX_NAME_LENGTH).required("Enter your pet's name."),
    breed: lineSchema,
    birthDate: createPastDateSchema(today),
    microchipNo: lineSchema,
    microchipRegistry: lineSchema,
    insurer: lineSchema,
    policyNo: lineSchema,
    allergies: noteSchema,
    conditions: noteSchema,
    feedingNotes: noteSchema,
    careNotes: noteSchema,
  })
}

export function createDeceasedSchema({ birthDate = '' }: Pet, today: CalendarDate): yup.Schema {
  return yup.object({
    deceasedOn: createPastDateSchema(today)
      .required('Choose a date.')
      .test('afterBirth', "This date can't be before the birth date.", (date) => date >= birthDate),
  })
}

export function toPetFormValues(pet: Partial<Pet> & Pick<Pet, 'avatarColor'>): PetFormValues {
  return {
    name: pet.name ?? '',
    species: pet.species ?? 'dog',
    avatarColor: pet.avatarColor,
    breed: pet.breed ?? '',
    sex: pet.sex ?? '',
    isNeutered: pet.isNeutered ?? false,
    birthDate: pet.birthDate ?? '',
    photoPath: pet.photoPath ?? '',
    pickedPhotoUri: '',
    microchipNo: pet.microchipNo ?? '',
    microchipRegistry: pet.microchipRegistry ?? '',
    insurer: pet.insurer ?? '',
    policyNo: pet.policyNo ?? '',
    emergencyVetId: pet.emergencyVetId ?? '',
    allergies: pet.allergies ?? '',
    conditions: pet.conditions ?? '',
    feedingNotes: pet.feedingNotes ?? '',
    careNotes: pet.careNotes ?? '',
  }
}

export function toPetDraft(values: PetFormValues, createdAt: Timestamp): Draft<Pet> {
  return {
    type: 'pet',
    name: values.name.trim(),
    species: values.species,
    avatarColor: values.avatarColor,
    createdAt,
    breed: toOptionalText(values.breed),
    sex: values.sex || undefined,
    // An untouched switch means "not recorded", not "intact".
    isNeutered: values.isNeutered || undefined,
    birthDate: toOptionalText(values.birthDate),
    photoPath: toOptionalText(values.photoPath),
    microchipNo: normalizeMicrochipNo(values.microchipNo),
    microchipRegistry: toOptionalText(values.microchipRegistry),
    insurer: toOptionalText(values.insurer),
    policyNo: toOptionalText(values.policyNo),
    emergencyVetId: toOptionalText(values.emergencyVetId),
    allergies: toOptionalText(values.allergies),
    conditions: toOptionalText(values.conditions),
    feedingNotes: toOptionalText(values.feedingNotes),
    careNotes: toOptionalText(values.careNotes),
  }
}
