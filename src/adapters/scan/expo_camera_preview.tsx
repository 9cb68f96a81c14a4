import { CameraView } from 'expo-camera'
import { useImperativeHandle, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { CameraPreviewProps } from '@/ports/scan/camera'

export function ExpoCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('CameraView is not mounted')
      return (await cameraRef.current.takePictureAsync()).uri
    },
  }))

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
