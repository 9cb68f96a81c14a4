import type { PetDocument } from '@/domain/documents/document'
import type { Deletion } from '../components/delete_button'

export function getDocumentDeletion({ id, title }: PetDocument): Deletion {
  return {
    recordId: id,
    label: 'Delete document',
    message: `“${title}” will be erased. Records that came from it stay.`,
  }
}
