import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular'
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold'
import { Buffer } from 'buffer'
import { Asset } from 'expo-asset'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { ExportPorts } from '@/ports/export/export_ports'
import { createStorageServices } from '@/services/storage_services'
import type { StandIns } from '../panel/dev_controls'
import { BrowserHtmlView } from './browser_html_view'
import { browserPdfPrinter } from './browser_pdf_printer'

export function createExportBrowserStandIns(device: DevicePorts): StandIns<ExportPorts> {
  let isFailing = false
  return {
    ports: {
      pdfPrinter: browserPdfPrinter,
      HtmlView: BrowserHtmlView,
      async loadPrintFonts() {
        if (isFailing) throw new Error('Simulated export failure')
        return {
          regular: await fetchAssetBase64(Prompt_400Regular),
          semibold: await fetchAssetBase64(Prompt_600SemiBold),
        }
      },
    },
    switches: [{ label: 'Exports fail', onChange: (isOn) => (isFailing = isOn) }],
    actions: [
      {
        label: 'Add a certificate without its file',
        restartsApp: true,
        run: () => addCertificateWithoutFile(device),
      },
    ],
  }
}

async function fetchAssetBase64(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri)
  return Buffer.from(await response.arrayBuffer()).toString('base64')
}

/** Stores a record as sync does before it has downloaded the record's file. */
async function addCertificateWithoutFile(device: DevicePorts): Promise<void> {
  const { records, settings, vault } = createStorageServices(device)
  await settings.load()
  await vault.open(settings.getState().openVault.name)
  await records.saveRecord({
    type: 'document',
    petId: 'biscuit',
    title: 'DHPP certificate',
    tag: 'vaccineCert',
    filePath: 'files/not-downloaded.jpg',
    mime: 'image/jpeg',
    pages: 1,
    createdAt: device.clock.now(),
  })
}
