import {
  FileRejectionError,
  MAX_DOCUMENT_MEGABYTES,
  MAX_PAGE_COUNT,
  type RejectionReason,
} from '@/domain/documents/staged_file'
import { getErrorMessage } from '../components/feedback/error_messages'

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  noFiles: 'Add a photo or a file first.',
  tooLarge: `That's too large. A document can be up to ${MAX_DOCUMENT_MEGABYTES} MB.`,
  tooManyPages: `A document can have up to ${MAX_PAGE_COUNT} photos. Add the rest as a second one.`,
  unreadableImage: "Couldn't open that as a photo. Try another photo or a PDF.",
  unreadablePdf: 'That PDF is damaged. Try downloading it again.',
  lockedPdf: 'That PDF needs a password. Save a copy without one, then add the copy.',
}

/** Like `getErrorMessage`, and also explains a rejected file. */
export function getFileErrorMessage(error: unknown, fallbackMessage?: string): string {
  return error instanceof FileRejectionError
    ? REJECTION_MESSAGES[error.reason]
    : getErrorMessage(error, fallbackMessage)
}
