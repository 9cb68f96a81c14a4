import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular'
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold'
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import type { PrintFonts } from '@/ports/export/export_ports'

export async function loadBundledFonts(): Promise<PrintFonts> {
  return {
    regular: await readAssetBase64(Prompt_400Regular),
    semibold: await readAssetBase64(Prompt_600SemiBold),
  }
}

async function readAssetBase64(moduleId: number): Promise<string> {
  // In a release build this copies the file out of the app's package and sends no request.
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync()
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`)
  return new File(localUri).base64()
}
