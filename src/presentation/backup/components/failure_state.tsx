import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import type { FailureText } from '../failure_texts'
import { useAnnouncement } from '../use_announcement'

export function FailureState({ title, message }: FailureText): ReactElement {
  useAnnouncement(title)
  return (
    <EmptyState
      artwork={<IconArtwork icon={TriangleAlert} tone="warning" />}
      title={title}
      message={message}
    />
  )
}
