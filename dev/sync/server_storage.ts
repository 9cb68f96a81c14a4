import { Buffer } from 'buffer'
import type { DevicePorts } from '@/ports/device/device_ports'
import { coalesceRuns } from '@/services/common/task_queue'
import type { MemoryServer } from './memory_server'

const STATE_PATH = 'dev-cloud/server.json'

interface StoredServer extends Pick<MemoryServer, 'shares' | 'nextShareId'> {
  /** Pairs of a key and its Base64 content. */
  files: [string, string][]
  directories: string[]
}

interface ServerStorage {
  loadServer(): Promise<void>
  saveServer(): Promise<void>
}

/** The file outlives "Reset to a fresh install", which therefore acts as a second phone. */
export function createServerStorage(
  { documentFiles }: DevicePorts,
  server: MemoryServer,
): ServerStorage {
  return {
    async loadServer() {
      if (!documentFiles.exists(STATE_PATH)) return
      const stored: StoredServer = JSON.parse(await documentFiles.readText(STATE_PATH))
      server.files = new Map(stored.files.map(([key, text]) => [key, Buffer.from(text, 'base64')]))
      server.directories = new Set(stored.directories)
      server.shares = stored.shares
      server.nextShareId = stored.nextShareId
    },

    saveServer: coalesceRuns(() => {
      const stored: StoredServer = {
        files: [...server.files].map(([key, bytes]) => [
          key,
          Buffer.from(bytes).toString('base64'),
        ]),
        directories: [...server.directories],
        shares: server.shares,
        nextShareId: server.nextShareId,
      }
      return documentFiles.write(STATE_PATH, JSON.stringify(stored))
    }),
  }
}
