import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { findApprovedEndpoint } from '@/domain/insights/insights_state'
import type { PetInsights } from '@/domain/insights/pet_insights'
import type { Pet } from '@/domain/pets/pet'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInsightsState, usePetInsights } from '@/hooks/use_insights'
import { useVaultIndex } from '@/hooks/use_vault'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Text } from '../../components/text'
import { InsightPager } from './insight_pager'
import { ModelStatus } from './model_status'
import { OptInSheet } from './opt_in_sheet'
import { PatternsHeader } from './patterns_header'

const EMPTY_MESSAGES: Record<PetInsights['emptyReason'], string> = {
  tooFewRecords: 'Too few records to compare yet. Add a few weights or visits to get started.',
  nothingNotable: 'Nothing stands out in these records. Tailkeep looks again as you add more.',
  allDismissed: 'No new patterns. Tailkeep looks again as you add records.',
}

export function PatternsCard({ pet }: { pet: Pet }): ReactElement {
  const { insights } = useServices()
  const runTask = useRunTask()
  const petInsights = usePetInsights(pet)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  useModelRefresh(pet.id)
  return (
    <>
      <Card tone="info" style={{ gap: 0, paddingVertical: SPACING.xs }}>
        {petInsights ? (
          <>
            <Findings {...petInsights} />
            <ModelStatus
              model={petInsights.model}
              onReview={() => setIsSheetOpen(true)}
              onRetry={() => runTask(() => insights.retryRequest(pet.id))}
            />
          </>
        ) : (
          <Offer onAccept={() => setIsSheetOpen(true)} />
        )}
      </Card>
      {isSheetOpen && <OptInSheet petId={pet.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

function Offer({ onAccept }: { onAccept(): void }): ReactElement {
  return (
    <>
      <PatternsHeader
        controls={<Button isCompact variant="text" label="Try Patterns" onPress={onAccept} />}
      />
      <Note>Spot what is easy to miss, like slow weight loss or a problem that comes back.</Note>
    </>
  )
}

function Findings({ insights, emptyReason, model }: PetInsights): ReactElement {
  if (insights.length > 0) return <InsightPager insights={insights} />
  return (
    <>
      <PatternsHeader />
      {model.status !== 'loading' && <Note>{EMPTY_MESSAGES[emptyReason]}</Note>}
    </>
  )
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" style={{ marginTop: -SPACING.xs, marginBottom: SPACING.md }}>
      {children}
    </Text>
  )
}

/** Only the pet on screen is sent, so edits elsewhere in the app cost no requests. */
function useModelRefresh(petId: string): void {
  const { insights, reportError } = useServices()
  const isFocused = useIsFocused()
  const endpoint = findApprovedEndpoint(useInsightsState())
  const index = useVaultIndex()
  const { today } = useDisplayContext()
  useEffect(() => {
    if (isFocused && endpoint) insights.refreshInsights(petId).catch(reportError)
  }, [insights, reportError, petId, isFocused, endpoint, index, today])
}
