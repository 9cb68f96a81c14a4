import type { UprightOcrPage } from '@/domain/scan/page_rotation'

/** Recognizes text on the device. */
export interface OcrReader {
  /** Ignores EXIF orientation. An image without text gives a page without lines. */
  read(imageUri: string): Promise<UprightOcrPage>
}
