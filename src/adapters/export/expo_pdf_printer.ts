import { printToFileAsync } from 'expo-print'
import type { PdfPrinter } from '@/ports/export/export_ports'

export const expoPdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes the margins from the page's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. The default follows the system's font size.
      textZoom: 100,
    })
    return uri
  },
}
