import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { EmptyState } from '../../components/empty_state'
import { IconCircle } from '../../components/icon_circle'
import type { FailureText } from '../failure_texts'
import { useAnnouncement } from '../use_announcement'

export function FailureState({ title, message }: FailureText): ReactElement {
  useAnnouncement(title)
  return (
    <EmptyState
      artwork={<IconCircle icon={TriangleAlert} tone="warning" size={96} />}
      title={title}
      message={message}
    />
  )
}
