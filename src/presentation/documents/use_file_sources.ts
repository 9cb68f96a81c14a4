import Camera from 'lucide-react-native/icons/camera'
import FileUp from 'lucide-react-native/icons/file-up'
import Images from 'lucide-react-native/icons/images'
import { useState } from 'react'
import { PDF_MIME } from '@/domain/documents/document'
import { MAX_PAGE_COUNT } from '@/domain/documents/staged_file'
import { usePorts, useServices } from '@/hooks/app_context'
import type { Staging } from '@/hooks/use_staging_area'
import type { Action } from '../components/button'
import type { IconStyle } from '../components/icon_circle'
import { usePickImages } from '../components/use_pick_images'
import { getFileErrorMessage } from './rejection_messages'

export type FileSource = Action & IconStyle

interface FileSources {
  camera: FileSource
  library: FileSource
  file: FileSource
  /** Why the last addition failed. */
  errorMessage: string | undefined
  /** Starts another kind of addition, and reports its failure in `errorMessage`. */
  runAddition(task: () => Promise<void>): void
}

/** Returns the commands that pick files into `staging`. */
export function useFileSources(
  { area }: Staging,
  onFileAdded?: (fileName: string) => void,
): FileSources {
  const { filePicker, haptics } = usePorts()
  const { reportError } = useServices()
  const pickImages = usePickImages()
  const [errorMessage, setErrorMessage] = useState<string>()

  function runAddition(task: () => Promise<void>): void {
    setErrorMessage(undefined)
    task().catch((error) => {
      reportError(error)
      haptics.playFeedback('error')
      setErrorMessage(getFileErrorMessage(error, "Couldn't add that. Please try again."))
    })
  }

  async function addImages(source: 'camera' | 'library'): Promise<void> {
    const images = await pickImages({ source, maxCount: MAX_PAGE_COUNT })
    await area.addImages(images.map(({ uri }) => uri))
  }

  async function addFile(): Promise<void> {
    const file = await filePicker.pickFile([PDF_MIME, 'image/*'])
    if (!file) return
    await area.addPickedFile(file)
    onFileAdded?.(file.name)
  }

  return {
    errorMessage,
    runAddition,
    camera: {
      label: 'Take a photo',
      icon: Camera,
      tone: 'visit',
      onPress: () => runAddition(() => addImages('camera')),
    },
    library: {
      label: 'Choose photos',
      icon: Images,
      tone: 'weight',
      onPress: () => runAddition(() => addImages('library')),
    },
    file: {
      label: 'Choose a file',
      icon: FileUp,
      tone: 'document',
      onPress: () => runAddition(addFile),
    },
  }
}
