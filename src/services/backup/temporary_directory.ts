import type { BackupPorts } from './backup_ports'

const ROOT_DIRECTORY = 'backup'

interface TemporaryDirectory {
  /** Relative to the cache directory. */
  path: string
  /** Leaves the directory for `removeAll`, even if the signal aborts. */
  keep(): void
}

interface TemporaryDirectories {
  /** Runs `task` with a new directory, which is removed when `task` rejects or `signal` aborts. */
  run<Result>(
    signal: AbortSignal,
    task: (directory: TemporaryDirectory) => Promise<Result>,
  ): Promise<Result>
  removeAll(): Promise<void>
}

/** A failure to remove a directory goes to `reportError`, so that it hides no other result. */
export function createTemporaryDirectories(
  { cacheFiles, cryptography }: BackupPorts,
  reportError: (error: unknown) => void,
): TemporaryDirectories {
  return {
    async run(signal, task) {
      const path = `${ROOT_DIRECTORY}/${cryptography.createUuid()}`
      const remove = (): Promise<void> => cacheFiles.removeDirectory(path).catch(reportError)
      signal.addEventListener('abort', remove)
      try {
        return await task({ path, keep: () => signal.removeEventListener('abort', remove) })
      } catch (error) {
        await remove()
        throw error
      }
    },
    removeAll: () => cacheFiles.removeDirectory(ROOT_DIRECTORY).catch(reportError),
  }
}
