import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { Progress } from '@/domain/backup/progress'
import { formatFileSize } from '@/domain/common/file_size'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Meter } from '../../components/meter'
import { Screen } from '../../components/screen/screen'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useAnnouncement } from '../use_announcement'

interface ProgressScreenProps {
  screenTitle: string
  title: string
  icon: LucideIcon
  /** Undefined until the total is known. */
  progress: Progress | undefined
  onCancel(): void
}

export function ProgressScreen({
  screenTitle,
  title,
  icon,
  progress,
  onCancel,
}: ProgressScreenProps): ReactElement {
  const { locale } = useDisplayContext()
  const percent = getPercent(progress)
  useAnnouncement(title)
  return (
    <Screen
      title={screenTitle}
      footer={
        <Button variant="tinted" label="Cancel" isDisabled={percent === 100} onPress={onCancel} />
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Column>
          <EmptyState
            artwork={<IconArtwork icon={icon} tone="info" />}
            title={title}
            message="Keep Tailkeep open until it's done."
          />
        </Column>
        <Card
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Row gap="sm" justify="space-between">
            <Text variant="caption">{describeProgress(progress, locale)}</Text>
            <Text variant="label">{percent}%</Text>
          </Row>
          <Meter fraction={percent / 100} />
        </Card>
      </Column>
    </Screen>
  )
}

function getPercent(progress: Progress | undefined): number {
  if (!progress) return 0
  const { completedBytes, totalBytes } = progress
  return completedBytes >= totalBytes ? 100 : Math.floor((completedBytes / totalBytes) * 100)
}

function describeProgress(progress: Progress | undefined, locale: string): string {
  if (!progress) return 'Getting ready'
  const { completedBytes, totalBytes } = progress
  if (completedBytes >= totalBytes) return 'Finishing'
  return `${formatFileSize(completedBytes, locale)} of ${formatFileSize(totalBytes, locale)}`
}
