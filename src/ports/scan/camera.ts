import type { Ref } from 'react'

export interface CameraPermission {
  isGranted(): Promise<boolean>
  /** Prompts if the system still allows it. Returns whether access is granted. */
  request(): Promise<boolean>
}

export interface CameraHandle {
  /** Returns the URI of a new file in the cache directory. Call it only after `onReady`. */
  takePhoto(): Promise<string>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  isTorchOn: boolean
  onReady(): void
  /** The camera could not start. */
  onError(): void
}
