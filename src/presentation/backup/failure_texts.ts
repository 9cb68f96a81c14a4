import { BackupError, type BackupFailure } from '@/domain/backup/backup_error'
import { MAX_BACKUP_BYTES } from '@/domain/backup/manifest'

export interface FailureText {
  title: string
  message: string
}

const SIZE_LIMIT = `${MAX_BACKUP_BYTES / 1e9} GB`
const FREE_SPACE_ADVICE = 'Check that your phone has free space, then try again.'

const OPEN_FAILURE_TEXTS: Record<BackupFailure, FailureText> = {
  notBackup: {
    title: "This isn't a Tailkeep backup",
    message:
      "A clinic pack, PDF or photo can't be restored. Look for a zip file whose name starts with “Tailkeep backup”.",
  },
  unzipped: {
    title: 'This backup was unzipped',
    message: 'Choose the original zip file, or zip the whole folder again and choose that.',
  },
  nested: {
    title: 'This zip holds another zip',
    message: 'Unzip it once, then choose the backup inside it.',
  },
  severalBackups: {
    title: 'This zip holds several backups',
    message: 'Unzip it, then zip only the folder of the backup you want.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message:
      'The end of the file is missing, which happens when a download stops early. Download or copy it again.',
  },
  corrupt: {
    title: 'This backup is damaged',
    message:
      'Part of it is missing or has changed since it was made. Try another copy, or an earlier backup.',
  },
  encrypted: {
    title: 'This zip has a password',
    message: 'Unzip it with its password, then zip it again without one.',
  },
  unsupportedCompression: {
    title: "Can't unpack this kind of zip",
    message:
      "It was compressed in a way that Tailkeep can't read. Unzip it, then zip it again with the standard settings.",
  },
  tooLarge: {
    title: 'This backup is too large',
    message: `Tailkeep can restore up to ${SIZE_LIMIT} of records and documents.`,
  },
  newerFormat: {
    title: 'Update Tailkeep first',
    message: 'This backup was made by a newer version of the app. It will open after you update.',
  },
}

const CREATE_FAILURE_TEXTS: Partial<Record<BackupFailure, FailureText>> = {
  tooLarge: {
    title: 'Too much for one backup',
    message: `A backup holds up to ${SIZE_LIMIT}. Save your largest documents somewhere else and delete them here, then try again.`,
  },
  corrupt: {
    title: "Couldn't create the backup",
    message:
      "One of your records is in a form that this version can't restore. Update Tailkeep, then try again.",
  },
}

export const RESTORE_FAILURE_TEXT: FailureText = {
  title: "Couldn't finish restoring",
  message: `${FREE_SPACE_ADVICE} Nothing will be added twice.`,
}

export function getOpenFailureText(error: unknown): FailureText {
  if (error instanceof BackupError) return OPEN_FAILURE_TEXTS[error.reason]
  return { title: "Couldn't open this file", message: FREE_SPACE_ADVICE }
}

export function getCreateFailureText(error: unknown): FailureText {
  const text = error instanceof BackupError ? CREATE_FAILURE_TEXTS[error.reason] : undefined
  return text ?? { title: "Couldn't create the backup", message: FREE_SPACE_ADVICE }
}
