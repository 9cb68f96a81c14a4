import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import type { InsightsFailure } from '@/domain/insights/insight'
import type { ModelState } from '@/domain/insights/pet_insights'
import { useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { Notice, type NoticeProps } from '../../components/notice'
import { Column } from '../../components/stack'
import { useRootNavigation } from '../../navigation/routes'
import { createApprovalNotice } from '../approval_notice'

const FAILURE_MESSAGES: Record<InsightsFailure, string> = {
  unauthorized: "Your AI service didn't accept the key. Check it, then try again.",
  notFound: "Your AI service doesn't know that address or model. Check both, then try again.",
  rateLimited: 'Your AI service is busy, or your allowance is used up. Try again later.',
  refused: 'Your AI service turned the request down. Try again in a while.',
  timeout: 'Your AI service took more than a minute to answer.',
  unreachable: "Tailkeep couldn't reach your AI service. Check its address and your connection.",
  malformedReply: "Tailkeep couldn't read the answer. Try again, or choose another model.",
}

interface ModelStatusProps {
  model: ModelState
  onReview(): void
  onRetry(): void
}

/** Says why the model's insights are missing. It renders nothing when none are expected. */
export function ModelStatus({ model, onReview, onRetry }: ModelStatusProps): ReactElement | null {
  const navigation = useRootNavigation()
  const { colors } = useTheme()

  function findNotice(): NoticeProps | undefined {
    switch (model.status) {
      case 'unused':
      case 'succeeded':
        return undefined
      case 'loading':
        return { isBusy: true, message: 'Asking your AI service…' }
      case 'queued':
        return {
          icon: WifiOff,
          title: 'Needs connection',
          message: "AI insights load once you're online.",
        }
      case 'needsApproval':
        return createApprovalNotice(onReview)
      case 'failed':
        return {
          tone: 'warning',
          title: "Couldn't get AI insights",
          message: FAILURE_MESSAGES[model.failure],
          actions: [
            { label: 'Try again', onPress: onRetry },
            { label: 'Edit service', onPress: () => navigation.navigate('InsightsSettings') },
          ],
        }
    }
  }

  const notice = findNotice()
  if (!notice) return null
  return (
    <Column aria-live="polite" style={{ marginBottom: SPACING.md }}>
      <Notice {...notice} style={{ backgroundColor: colors.card }} />
    </Column>
  )
}
