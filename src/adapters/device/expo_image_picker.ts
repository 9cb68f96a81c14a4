import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker'
import type { ImagePicker } from '@/ports/device/images'

export const expoImagePicker: ImagePicker = {
  async pickImages({ source, maxCount = 1, isSquare = false }) {
    // The system photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied'

    const options: ImagePickerOptions = {
      mediaTypes: 'images',
      allowsEditing: isSquare,
      aspect: [1, 1],
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
    const { assets } = await launchPicker(options)
    return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }))
  },
}
