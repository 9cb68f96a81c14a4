export interface LoadFailure {
  reason: 'storageError' | 'newerFormat' | 'unreadableBatch' | 'emptyStore'
  hasSnapshot: boolean
}
