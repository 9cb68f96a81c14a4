import type { FunctionComponent } from 'react'
import type { CameraPermission, CameraPreviewProps } from './camera'
import type { OcrReader } from './ocr_reader'

export interface ScanPorts {
  ocrReader: OcrReader
  cameraPermission: CameraPermission
  /** Fills its parent with the rear camera's picture. */
  CameraPreview: FunctionComponent<CameraPreviewProps>
}
