import { useImperativeHandle, useState, type FunctionComponent, type ReactElement } from 'react'
import type { CameraPreviewProps } from '@/ports/scan/camera'
import { DARK_THEME } from '@/theme/colors'

interface BrowserCamera {
  isAvailable(): boolean
  /** Returns the URI of the sheet that lies in front of the camera. */
  drawSubject(): string
}

export function createBrowserCameraPreview(
  camera: BrowserCamera,
): FunctionComponent<CameraPreviewProps> {
  return function BrowserCameraPreview({
    ref,
    isTorchOn,
    onReady,
    onError,
  }: CameraPreviewProps): ReactElement {
    const [uri] = useState(camera.drawSubject)
    useImperativeHandle(ref, () => ({ takePhoto: async () => uri }))
    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          padding: '32px 32px 152px',
          background: DARK_THEME.colors.divider,
        }}
      >
        <img
          alt=""
          src={uri}
          onLoad={camera.isAvailable() ? onReady : onError}
          style={{
            width: '100%',
            height: '100%',
            objectFit: 'contain',
            rotate: '-1.5deg',
            filter: isTorchOn ? undefined : 'brightness(0.88)',
          }}
        />
      </div>
    )
  }
}
