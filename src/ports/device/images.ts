import type { ImagePickRequest, LocalImage } from '@/domain/common/image'

export interface ImagePicker {
  /** Returns an empty list when the user cancels, and 'denied' without camera permission. */
  pickImages(request: ImagePickRequest): Promise<LocalImage[] | 'denied'>
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata to the cache, scaled down to `maxDimension` pixels. */
  encodeJpeg(uri: string, maxDimension: number): Promise<LocalImage>
}
