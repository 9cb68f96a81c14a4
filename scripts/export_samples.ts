import { chromium, type Page } from '@playwright/test'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { createExportRequest, type ExportKind } from '@/domain/export/export_request'
import { buildVaccineCard } from '@/services/wallet/card_builder'
import { getChromiumLaunchOptions } from './chromium'
import { createChromiumPorts } from './export_samples/chromium_ports'
import {
  buildExportBytes,
  buildPassBytes,
  createSampleContext,
  createSampleHistory,
} from './export_samples/sample_exports'
import { writeSampleFiles } from './export_samples/sample_files'

async function buildSamples(
  page: Page,
  hasLongHistory: boolean,
): Promise<Record<string, Uint8Array>> {
  const ports = createChromiumPorts(page)
  const context = createSampleContext(toCalendarDate(Date.now()))
  const history = createSampleHistory(context.today, hasLongHistory)
  await writeSampleFiles(page, ports.documentFiles)

  function buildExport(kind: ExportKind): Promise<Uint8Array> {
    const request = createExportRequest(kind, history.pet.id)
    return buildExportBytes(ports, { request, history, context })
  }

  const card = await buildVaccineCard(ports.documentFiles, history, context)
  return {
    'boarding_kit.pdf': await buildExport('boardingKit'),
    'sitter_pack.pdf': await buildExport('sitterPack'),
    'clinic_pack.zip': await buildExport('clinicPack'),
    'vaccine_card.pkpass': await buildPassBytes(page, card),
  }
}

async function exportSamples(outputDirectory: string, hasLongHistory: boolean): Promise<void> {
  await mkdir(outputDirectory, { recursive: true })
  const browser = await chromium.launch(getChromiumLaunchOptions())
  try {
    const samples = await buildSamples(await browser.newPage(), hasLongHistory)
    for (const [fileName, bytes] of Object.entries(samples)) {
      await writeFile(join(outputDirectory, fileName), bytes)
    }
  } finally {
    await browser.close()
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'long-history': { type: 'boolean', default: false } },
})
const [outputDirectory] = positionals
if (!outputDirectory) {
  console.error('Usage: npm run export:samples -- OUTPUT_DIRECTORY [--long-history]')
  process.exit(2)
}

void exportSamples(outputDirectory, values['long-history'])
