import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImageEncoder } from '@/ports/device/images'

const JPEG_QUALITY = 0.85

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxDimension) {
    const context = ImageManipulator.manipulate(uri)
    const original = await context.renderAsync()
    const scale = maxDimension / Math.max(original.width, original.height)
    if (scale < 1) context.resize({ width: Math.round(original.width * scale) })

    const image = await context.renderAsync()
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      for (const sharedObject of [image, original, context]) sharedObject.release()
    }
  },
}
