import { toCalendarDate, type CalendarDate } from '../calendar/calendar_date'
import type { Pet } from '../pets/pet'
import { getFileExtension } from '../vault/vault_files'
import type { Attachment } from './attachments'
import { EXPORT_TITLES, type ExportKind } from './export_request'

/** At four bytes a code point, this leaves room for a date and suffixes within 255 bytes. */
const MAX_TEXT_LENGTH = 50
/** Reserved by a file system or in a URI, invisible, or able to reverse the displayed extension. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%^`[\]{}\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g

export interface NamedFile {
  documentId: string
  path: string
  fileName: string
}

/** "Biscuit - Boarding kit - 2027-01-09" */
export function getExportBaseName(pet: Pet, kind: ExportKind, today: CalendarDate): string {
  return [sanitizeFileName(pet.name) || 'Pet', EXPORT_TITLES[kind], today].join(' - ')
}

/** Gives each included file a unique name, such as "2026-12-14 Blood panel - page 2.jpg". */
export function nameAttachmentFiles(attachments: readonly Attachment[]): NamedFile[] {
  // Windows and macOS treat names that differ only in case as one file.
  const filesByLowercaseName = new Map<string, NamedFile>()

  function hasNameCollision(files: readonly NamedFile[]): boolean {
    return files.some(({ fileName }) => filesByLowercaseName.has(fileName.toLowerCase()))
  }

  for (const attachment of attachments.filter(({ omission }) => !omission)) {
    let copyNumber = 1
    while (hasNameCollision(nameFiles(attachment, copyNumber))) copyNumber += 1
    for (const file of nameFiles(attachment, copyNumber)) {
      filesByLowercaseName.set(file.fileName.toLowerCase(), file)
    }
  }
  return [...filesByLowercaseName.values()]
}

function nameFiles({ document, filePaths }: Attachment, copyNumber: number): NamedFile[] {
  const title = sanitizeFileName(document.title) || 'Document'
  const copySuffix = copyNumber > 1 ? ` (${copyNumber})` : ''
  const baseName = `${toCalendarDate(document.createdAt)} ${title}${copySuffix}`
  return filePaths.map((path, index) => {
    const pageSuffix = filePaths.length > 1 ? ` - page ${index + 1}` : ''
    const fileName = `${baseName}${pageSuffix}.${getFileExtension(path)}`
    return { documentId: document.id, path, fileName }
  })
}

export function sanitizeFileName(text: string): string {
  const safeText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
  return [...safeText]
    .slice(0, MAX_TEXT_LENGTH)
    .join('')
    .replace(/[. ]+$/, '')
}
