import { getDocumentAsync } from 'expo-document-picker'
import type { FilePicker } from '@/ports/device/file_picker'

export const expoFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })
    return assets?.[0] ?? null
  },
}
