import { toCalendarDate } from '@/domain/calendar/calendar_date'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { ScanPorts } from '@/ports/scan/scan_ports'
import { createCameraSheet } from '../documents/sample_sheets'
import { drawSheet } from '../documents/sheet_image'
import type { StandIns } from '../panel/dev_controls'
import { createBrowserCameraPreview } from './browser_camera_preview'
import { createTesseractOcrReader } from './tesseract_ocr_reader'

const FAULTS = ['Camera denied', 'Camera unavailable', 'OCR fails', 'OCR never finishes'] as const

export function createScanBrowserStandIns({ clock }: DevicePorts): StandIns<ScanPorts> {
  const tesseract = createTesseractOcrReader()
  const activeFaults = new Set<(typeof FAULTS)[number]>()
  const isGranted = async (): Promise<boolean> => !activeFaults.has('Camera denied')

  return {
    ports: {
      ocrReader: {
        async read(imageUri) {
          if (activeFaults.has('OCR fails')) throw new Error('Simulated OCR failure')
          if (activeFaults.has('OCR never finishes')) return new Promise(() => undefined)
          return tesseract.read(imageUri)
        },
      },
      cameraPermission: { isGranted, request: isGranted },
      CameraPreview: createBrowserCameraPreview({
        isAvailable: () => !activeFaults.has('Camera unavailable'),
        drawSubject: () => drawSheet(createCameraSheet(toCalendarDate(clock.now()))),
      }),
    },
    switches: FAULTS.map((fault) => ({
      label: fault,
      onChange: (isOn) => (isOn ? activeFaults.add(fault) : activeFaults.delete(fault)),
    })),
  }
}
