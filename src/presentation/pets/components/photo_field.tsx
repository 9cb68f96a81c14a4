import { useFormikContext } from 'formik'
import Camera from 'lucide-react-native/icons/camera'
import ImageIcon from 'lucide-react-native/icons/image'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import type { PetFormValues } from '@/domain/pets/pet'
import { Button } from '../../components/button'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconCircle } from '../../components/icon_circle'
import { OptionSheet, type SheetOption } from '../../components/overlays/option_sheet'
import { PetAvatar } from '../../components/pet_avatar'
import { Column } from '../../components/stack'
import { usePickImages } from '../../components/use_pick_images'
import { AvatarColorField } from './avatar_color_field'

export function PhotoField(): ReactElement {
  const { values, setValues } = useFormikContext<PetFormValues>()
  const pickImages = usePickImages()
  const runTask = useRunTask()
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const hasPhoto = Boolean(values.pickedPhotoUri || values.photoPath)

  function replacePhoto(pickedPhotoUri: string): void {
    void setValues((current) => ({ ...current, pickedPhotoUri, photoPath: '' }))
  }

  function pickPhoto(source: 'camera' | 'library'): void {
    runTask(async () => {
      const [image] = await pickImages({ source, isSquare: true })
      if (image) replacePhoto(image.uri)
    }, "Couldn't open that photo. Try another one.")
  }

  const options: SheetOption[] = [
    {
      label: 'Take a photo',
      leading: <IconCircle icon={Camera} tone="visit" />,
      onPress: () => pickPhoto('camera'),
    },
    {
      label: 'Choose a photo',
      leading: <IconCircle icon={ImageIcon} tone="weight" />,
      onPress: () => pickPhoto('library'),
    },
  ]
  if (hasPhoto) {
    options.push({
      label: 'Remove photo',
      leading: <IconCircle icon={Trash} tone="danger" />,
      onPress: () => replacePhoto(''),
    })
  }

  return (
    <Column align="center">
      <PetAvatar pet={values} previewUri={values.pickedPhotoUri} size={96} />
      <Button
        isCompact
        variant="text"
        icon={Camera}
        label={hasPhoto ? 'Change photo' : 'Add photo'}
        onPress={() => setIsChoosingSource(true)}
      />
      {!hasPhoto && <AvatarColorField />}
      {isChoosingSource && (
        <OptionSheet title="Photo" options={options} onClose={() => setIsChoosingSource(false)} />
      )}
    </Column>
  )
}
