import type { DisplayContext } from '../common/display_context'
import { detectPatterns } from './detectors/detect_patterns'
import type { Pattern } from './detectors/pattern'
import { describePattern } from './detectors/pattern_description'
import { repeatsDismissal } from './dismissal'
import type { Insight } from './insight'
import { needsApproval, type InsightsState, type RequestOutcome } from './insights_state'
import { hasEnoughRecords, type PatternInput } from './pattern_input'

export type ModelState = RequestOutcome | { status: 'unused' | 'needsApproval' | 'loading' }

/** What the Patterns card shows for one pet. */
export interface PetInsights {
  /** Those that are not dismissed, the device's before the model's. */
  insights: Insight[]
  /** Why `insights` is empty, when it is. */
  emptyReason: 'tooFewRecords' | 'nothingNotable' | 'allDismissed'
  model: ModelState
}

/** Returns undefined, and runs no detector, until the user has opted in. */
export function getPetInsights(
  history: PatternInput,
  state: InsightsState,
  context: DisplayContext,
): PetInsights | undefined {
  if (!state.isEnabled) return undefined
  const model = getModelState(history, state)
  const insights = [
    ...detectPatterns(history, context.today).map((pattern) =>
      toDeviceInsight(pattern, history, state, context),
    ),
    ...(model.status === 'succeeded' ? selectModelInsights(model.insights, history, state) : []),
  ]
  const noInsightsReason = hasEnoughRecords(history) ? 'nothingNotable' : 'tooFewRecords'
  return {
    insights: insights.filter(({ dismissed }) => !dismissed),
    emptyReason: insights.length > 0 ? 'allDismissed' : noInsightsReason,
    model,
  }
}

function getModelState(history: PatternInput, state: InsightsState): ModelState {
  if (!state.endpoint || state.isEndpointDeclined || !hasEnoughRecords(history)) {
    return { status: 'unused' }
  }
  if (needsApproval(state)) return { status: 'needsApproval' }
  return state.outcomesByPetId[history.pet.id] ?? { status: 'loading' }
}

function toDeviceInsight(
  pattern: Pattern,
  { pet }: PatternInput,
  { dismissals }: InsightsState,
  context: DisplayContext,
): Insight {
  const insight: Omit<Insight, 'dismissed'> = {
    ...describePattern(pattern, pet, context),
    id: `${pet.id}:${pattern.kind}:${pattern.subject}`,
    petId: pet.id,
    source: 'device',
    basis: pattern.records.map(({ id }) => id),
    percent: pattern.kind === 'weightTrend' ? pattern.percent : undefined,
    createdAt: pattern.records.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0),
  }
  const dismissed = dismissals.some((dismissal) => repeatsDismissal(insight, dismissal))
  return { ...insight, dismissed }
}

/** Drops each insight that cites a deleted record, and marks the dismissed ones. */
function selectModelInsights(
  insights: readonly Insight[],
  { weights, vaccines, medications, visits }: PatternInput,
  { dismissals }: InsightsState,
): Insight[] {
  const liveIds = new Set([...weights, ...vaccines, ...medications, ...visits].map(({ id }) => id))
  return insights
    .filter(({ basis }) => basis.every((id) => liveIds.has(id)))
    .map((insight) => ({
      ...insight,
      dismissed: insight.dismissed || dismissals.some(({ id }) => id === insight.id),
    }))
}
