import { getFilePaths } from '../vault/vault_files'
import type { VaultIndex } from '../vault/vault_index'

const TYPES_WITH_FILES = ['pet', 'document']

/** Returns the path of every file that a record refers to, pets' photos first. */
export function getReferencedFilePaths(index: VaultIndex): string[] {
  const listsByPet = [...index.values()]
  const records = TYPES_WITH_FILES.flatMap((type) =>
    listsByPet.flatMap((lists) => lists.get(type) ?? []),
  )
  return [...new Set(records.flatMap(getFilePaths))]
}
