import type { Insight } from './insight'

export type Dismissal = Pick<Insight, 'id' | 'petId' | 'source' | 'basis' | 'percent'>

/** A dismissed weight trend is a new insight once it has grown by this many percentage points. */
const ESCALATION_PERCENT = 5

export function toDismissal({ id, petId, source, basis, percent }: Insight): Dismissal {
  return { id, petId, source, basis, percent }
}

/** Returns whether `insight` is the dismissed one, found again after the records changed. */
export function repeatsDismissal(insight: Dismissal, dismissal: Dismissal): boolean {
  if (insight.source !== dismissal.source) return false
  const dismissedIds = new Set(dismissal.basis)
  const sharedCount = insight.basis.filter((id) => dismissedIds.has(id)).length
  // The model words each reply differently, so only the cited records identify its insights.
  if (insight.source === 'model') return sharedCount * 2 >= insight.basis.length

  const hasEscalated = (insight.percent ?? 0) >= (dismissal.percent ?? 0) + ESCALATION_PERCENT
  return insight.id === dismissal.id && sharedCount > 0 && !hasEscalated
}
