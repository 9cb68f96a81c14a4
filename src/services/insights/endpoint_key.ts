import type { SecureStorage } from '@/ports/device/secure_storage'

const STORAGE_KEY = 'insights.key'

/** The key is stored with its address in one value, so no partial write can pair it with another. */
interface StoredKey {
  address: string
  key: string
}

/** Returns the stored key only if it was entered for `address`. */
export async function readEndpointKey(
  secureStorage: SecureStorage,
  address: string,
): Promise<string | undefined> {
  const stored: StoredKey | null = JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null')
  return stored?.address === address ? stored.key : undefined
}

/** An empty `key` keeps the stored key of the same address, and erases that of another. */
export async function writeEndpointKey(
  secureStorage: SecureStorage,
  { address, key }: StoredKey,
): Promise<void> {
  if (key) await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ address, key }))
  else if (!(await readEndpointKey(secureStorage, address))) await removeEndpointKey(secureStorage)
}

export function removeEndpointKey(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY)
}
