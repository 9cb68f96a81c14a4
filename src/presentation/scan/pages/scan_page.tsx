import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { MAX_PAGE_COUNT } from '@/domain/documents/staged_file'
import { getPets } from '@/domain/vault/household'
import { useEditDenial, useTier } from '@/hooks/use_access'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { DENIAL_MESSAGES } from '../../components/feedback/error_messages'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Screen } from '../../components/screen/screen'
import { Text } from '../../components/text'
import { usePickImages } from '../../components/use_pick_images'
import { useRootNavigation } from '../../navigation/routes'
import { LockedState } from '../../paywall/components/locked_state'
import { ScanArtwork } from '../components/scan_artwork'

const INTRODUCTION = {
  artwork: <ScanArtwork />,
  title: 'Skip the typing',
  message: 'Photograph a certificate, invoice or label, and we fill in the records.',
}

export function ScanPage(): ReactElement {
  return (
    <Screen title="Scan" leading={null}>
      <ScanStart />
    </Screen>
  )
}

function ScanStart(): ReactElement {
  const navigation = useRootNavigation()
  const tier = useTier()
  const denial = useEditDenial()
  const pets = useVault(getPets)
  const pickImages = usePickImages()
  const runTask = useRunTask()

  async function scanPickedPhotos(): Promise<void> {
    const images = await pickImages({ source: 'library', maxCount: MAX_PAGE_COUNT })
    if (images.length === 0) return
    navigation.navigate('ScanFlow', { pickedUris: images.map(({ uri }) => uri) })
  }

  if (denial) {
    return <EmptyState {...INTRODUCTION} title="Read-only" message={DENIAL_MESSAGES[denial]} />
  }
  if (tier === 'free') return <LockedState {...INTRODUCTION} />
  if (pets.length === 0) {
    const action = { label: 'Add a pet first', onPress: () => navigation.navigate('PetForm', {}) }
    return <EmptyState {...INTRODUCTION} action={action} />
  }
  return (
    <>
      <EmptyState {...INTRODUCTION} />
      <Button
        icon={Camera}
        label="Scan a document"
        onPress={() => navigation.navigate('ScanFlow', {})}
      />
      <Button
        variant="tinted"
        icon={Images}
        label="Choose photos"
        onPress={() => runTask(scanPickedPhotos, "Couldn't open your photos. Please try again.")}
      />
      <Text variant="caption" align="center">
        Photos are read on this phone.{'\n'}Nothing is saved until you confirm.
      </Text>
    </>
  )
}
