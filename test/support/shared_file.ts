/** Returns the content of the file that was last passed to the share sheet. */
export function readSharedBytes({ cacheFiles, shareSheet }) {
  return cacheFiles.disk.get(shareSheet.shareFile.mock.lastCall[0])
}
