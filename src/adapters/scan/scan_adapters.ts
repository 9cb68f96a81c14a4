import { Camera } from 'expo-camera'
import { toUprightPage } from '@/domain/scan/page_rotation'
import type { ScanPorts } from '@/ports/scan/scan_ports'
import { requireDocumentReaderModule } from '../../../modules/document_reader'
import { ExpoCameraPreview } from './expo_camera_preview'

export function createScanAdapters(): ScanPorts {
  return {
    ocrReader: {
      read: async (imageUri) =>
        toUprightPage(await requireDocumentReaderModule().recognizeText(imageUri)),
    },
    cameraPermission: {
      isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
      request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    },
    CameraPreview: ExpoCameraPreview,
  }
}
