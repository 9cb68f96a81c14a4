import { AccessError, type AccessDenial } from '@/domain/access/access'

export const DENIAL_MESSAGES: Record<AccessDenial, string> = {
  petLimit: 'The free plan keeps one pet. Get Tailkeep Plus to add more.',
  paidFeature: 'This needs Tailkeep Plus.',
  readOnlyPet: 'The free plan lets you edit one pet. You can still read and export these records.',
  readOnlyVault: 'You are no longer in this family. You can still read and export these records.',
}

const SAVE_FAILURE_MESSAGE = "Couldn't save. Check that your phone has free space, then try again."

export function getErrorMessage(error: unknown, fallbackMessage = SAVE_FAILURE_MESSAGE): string {
  return error instanceof AccessError ? DENIAL_MESSAGES[error.denial] : fallbackMessage
}
