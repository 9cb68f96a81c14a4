import { usePorts } from '@/hooks/app_context'
import type { ImagePickRequest, LocalImage } from '@/domain/common/image'
import { useShowToast } from './feedback/toast'
import { useOpenAppSettings } from './use_open_app_settings'

/** Returns a picker that explains a denied camera and then resolves with no images. */
export function usePickImages(): (request: ImagePickRequest) => Promise<LocalImage[]> {
  const { imagePicker } = usePorts()
  const showToast = useShowToast()
  const settingsAction = useOpenAppSettings()
  return async (request) => {
    const result = await imagePicker.pickImages(request)
    if (result !== 'denied') return result
    showToast('Camera access is off. You can still choose a photo.', [settingsAction])
    return []
  }
}
