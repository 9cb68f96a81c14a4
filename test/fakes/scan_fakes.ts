import { createElement, useEffect, useImperativeHandle } from 'react'
import { createPickedFile } from './document_fakes'

const ROW_HEIGHT = 0.03
const COLUMN_WIDTH = 0.22
const CHARACTER_WIDTH = 0.009

/** Lays out `rows` of cell texts as the OCR result of one clearly printed page. */
export function buildOcrPage(rows) {
  const lines = rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => ({
      text,
      confidence: 0.97,
      box: {
        x: 0.08 + columnIndex * COLUMN_WIDTH,
        y: 0.1 + rowIndex * ROW_HEIGHT,
        width: text.length * CHARACTER_WIDTH,
        height: ROW_HEIGHT / 2,
      },
    })),
  )
  return { rotation: 0, lines }
}

/** The reader finds no text until a test gives `ocrReader.read` a page from `buildOcrPage`. */
export function createScanFakes(device) {
  const isGranted = jest.fn(async () => true)
  return {
    ocrReader: { read: jest.fn(async () => buildOcrPage([])) },
    cameraPermission: { isGranted, request: () => isGranted() },
    CameraPreview: function FakeCameraPreview({ ref, onReady, ...props }) {
      useImperativeHandle(ref, () => ({
        takePhoto: async () => (await createPickedFile(device)).uri,
      }))
      useEffect(() => void onReady(), [onReady])
      return createElement('CameraPreview', { testID: 'camera-preview', ...props })
    },
  }
}
