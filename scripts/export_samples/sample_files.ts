import type { Page } from '@playwright/test'
import { addDays, toTimestamp, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { RecordDraft } from '@/domain/vault/vault_record'
import type { FileStore } from '@/ports/device/file_store'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'

export const SAMPLE_PHOTO_PATH = 'files/photo.jpg'

/** Draws Biscuit's photo and the files of `createSampleDocuments`. */
export async function writeSampleFiles(page: Page, documentFiles: FileStore): Promise<void> {
  async function writeJpeg(path: string, html: string, height: number): Promise<void> {
    await page.setViewportSize({ width: 800, height })
    await page.setContent(html)
    await documentFiles.write(path, await page.screenshot({ type: 'jpeg' }))
  }

  const photo = `<body style="margin: 130px; background: ${AVATAR_BACKGROUNDS.peach}">${SPECIES_ARTWORK.dog}`
  await writeJpeg(SAMPLE_PHOTO_PATH, photo, 800)
  await writeJpeg('files/rabies-1.jpg', createLetterHtml('Rabies vaccination certificate'), 1100)
  await writeJpeg('files/rabies-2.jpg', createLetterHtml('Aftercare advice'), 600)
  await page.setContent(createLetterHtml('Blood panel'))
  await documentFiles.write('files/blood-panel.pdf', await page.pdf())
}

export function createSampleDocuments(petId: string, today: CalendarDate): RecordDraft[] {
  return [
    {
      type: 'document',
      petId,
      title: 'Rabies certificate',
      tag: 'vaccineCert',
      filePath: 'files/rabies-1.jpg',
      extraPagePaths: ['files/rabies-2.jpg'],
      mime: 'image/jpeg',
      pages: 2,
      createdAt: toTimestamp({ date: addDays(today, -679), hour: 12 }),
    },
    {
      type: 'document',
      petId,
      title: 'Blood panel',
      tag: 'vetRecord',
      filePath: 'files/blood-panel.pdf',
      mime: 'application/pdf',
      pages: 1,
      createdAt: toTimestamp({ date: addDays(today, -230), hour: 12 }),
    },
  ]
}

function createLetterHtml(title: string): string {
  return `<body style="margin: 70px; background: linen; font: 24px serif">
    <p>Elm Street Vets, 220 Elm Street</p><hr><h1>${title}</h1>
    <p>Patient: Biscuit, Beagle</p><p>This is an invented sample.</p>`
}
