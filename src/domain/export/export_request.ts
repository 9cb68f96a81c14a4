import type { CalendarDate } from '../calendar/calendar_date'

export type SharePackKind = 'sitterPack' | 'clinicPack'
export type ExportKind = 'boardingKit' | SharePackKind

/** A part that can be left out. Allergies, conditions and the pet's details never are. */
export type ExportSection =
  | 'care'
  | 'medications'
  | 'contacts'
  | 'vaccines'
  | 'visits'
  | 'costs'
  | 'weight'
  | 'policyNumber'
  | 'documents'
  | 'certificates'

export interface ExportRequest {
  kind: ExportKind
  petId: string
  sections: readonly ExportSection[]
  /** The last day of a boarding stay. */
  pickUpOn?: CalendarDate
}

export const EXPORT_TITLES: Record<ExportKind, string> = {
  boardingKit: 'Boarding kit',
  sitterPack: 'Care sheet',
  clinicPack: 'Medical history',
}

export const DEFAULT_SECTIONS: Record<ExportKind, readonly ExportSection[]> = {
  boardingKit: ['vaccines', 'medications', 'care', 'contacts', 'policyNumber'],
  sitterPack: ['care', 'medications', 'contacts', 'vaccines', 'visits'],
  clinicPack: [
    'contacts',
    'medications',
    'vaccines',
    'visits',
    'costs',
    'weight',
    'care',
    'policyNumber',
    'documents',
  ],
}

export function createExportRequest(kind: ExportKind, petId: string): ExportRequest {
  return { kind, petId, sections: DEFAULT_SECTIONS[kind] }
}

export function setSectionIncluded(
  request: ExportRequest,
  section: ExportSection,
  isIncluded: boolean,
): ExportRequest {
  const otherSections = request.sections.filter((candidate) => candidate !== section)
  return { ...request, sections: isIncluded ? [...otherSections, section] : otherSections }
}
