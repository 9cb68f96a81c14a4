/** Implements both `KeyValueStorage` and `SecureStorage`. */
export class MemoryStorage {
  failsReads = false
  failsWrites = false

  constructor(entries = {}) {
    this.values = new Map(Object.entries(entries))
  }

  async getAllKeys() {
    this.assertReadable()
    return [...this.values.keys()]
  }

  async getItem(key) {
    this.assertReadable()
    return this.values.get(key) ?? null
  }

  async setItem(key, value) {
    if (this.failsWrites) throw new Error(`Simulated write failure for ${key}`)
    this.values.set(key, value)
  }

  async removeItem(key) {
    this.values.delete(key)
  }

  async multiRemove(keys) {
    for (const key of keys) await this.removeItem(key)
  }

  getBatchKeys() {
    return [...this.values.keys()].filter((key) => key.includes('/batches/'))
  }

  assertReadable() {
    if (this.failsReads) throw new Error('Simulated read failure')
  }
}
