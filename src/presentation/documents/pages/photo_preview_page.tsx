import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'
import { PhotoViewer } from '../components/photo_viewer'

export function PhotoPreviewPage({ route }: PageProps<'PhotoPreview'>): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <Screen title="Photo" leading={<CloseButton />} isScrollable={false}>
      <PhotoViewer {...route.params} bottomInset={bottom} />
    </Screen>
  )
}
