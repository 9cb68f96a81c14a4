import { useState, type ReactElement } from 'react'
import { getEndpointHost } from '@/domain/insights/insights_endpoint'
import { usePorts, useServices } from '@/hooks/app_context'
import { useInsightsState } from '@/hooks/use_insights'
import { Button } from '../../components/button'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { Sheet } from '../../components/overlays/sheet'
import { Column } from '../../components/stack'
import { AI_ICON, DEVICE_ICON } from '../insight_icons'
import { PayloadPreview } from './payload_preview'

interface OptInSheetProps {
  /** The pet whose payload is shown first. */
  petId?: string
  onClose(): void
}

/** The only way to opt in, or to approve an address: it shows what would be sent, and where. */
export function OptInSheet({ petId, onClose }: OptInSheetProps): ReactElement {
  const { haptics } = usePorts()
  const { insights } = useServices()
  const { isEnabled, endpoint } = useInsightsState()
  const runTask = useRunTask()
  const [isPreviewRequested, setIsPreviewRequested] = useState(false)

  async function optIn(approvedAddress?: string): Promise<void> {
    await insights.optIn(approvedAddress)
    haptics.playFeedback('success')
    onClose()
  }

  return (
    <Sheet title={isEnabled ? 'Allow AI insights?' : 'Turn on Patterns?'} onClose={onClose}>
      <Column gap="md">
        {!isEnabled && (
          <RowContent
            leading={<IconCircle {...DEVICE_ICON} />}
            title="Checks on this phone"
            subtitle="Weight changes, repeat visits and gaps between vaccines, for all your pets."
          />
        )}
        <RowContent
          leading={<IconCircle {...AI_ICON} />}
          title={endpoint ? `Sends to ${getEndpointHost(endpoint)}` : 'Nothing is sent'}
          subtitle={
            endpoint
              ? "Opening a pet's Timeline sends the details below, if they have changed. That service's privacy terms apply."
              : "You can add your own AI service in Settings. You'll be asked again before it gets anything."
          }
        />
        {endpoint || isPreviewRequested ? (
          <PayloadPreview initialPetId={petId} />
        ) : (
          <Button
            isCompact
            variant="outline"
            label="See what AI would get"
            onPress={() => setIsPreviewRequested(true)}
          />
        )}
        <Notice message="Patterns can be wrong and never diagnoses. Discuss what it finds with your vet." />
        <Column gap="sm">
          <Button
            label={endpoint ? 'Agree and send' : 'Turn on Patterns'}
            onPress={() => runTask(() => optIn(endpoint?.address))}
          />
          {endpoint && !isEnabled && (
            <Button
              variant="outline"
              label="Turn on without AI"
              onPress={() => runTask(() => optIn())}
            />
          )}
          <Button variant="text" label="Not now" onPress={onClose} />
        </Column>
      </Column>
    </Sheet>
  )
}
