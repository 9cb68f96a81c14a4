export interface LocalImage {
  uri: string
  width: number
  height: number
}

export interface ImagePickRequest {
  source: 'camera' | 'library'
  /** Defaults to 1. The camera always returns one image. */
  maxCount?: number
  /** Lets the user crop a single image to a square. */
  isSquare?: boolean
}
