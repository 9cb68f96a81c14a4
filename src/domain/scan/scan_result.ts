import type { LocalImage } from '../common/image'
import type { UprightOcrPage } from './page_rotation'
import type { ParsedScan } from './parsed_scan'

export interface ScannedPage extends UprightOcrPage {
  image: LocalImage
}

export interface ScanResult {
  pages: readonly ScannedPage[]
  parsedScan: ParsedScan
}
