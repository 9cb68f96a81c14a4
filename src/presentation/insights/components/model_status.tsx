import type { LucideIcon } from 'lucide-react-native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import type { InsightsFailure } from '@/domain/insights/insight'
import type { ModelState } from '@/domain/insights/pet_insights'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Button, type Action } from '../../components/button'
import { Spinner } from '../../components/spinner'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useRootNavigation } from '../../navigation/routes'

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
  switch (model.status) {
    case 'unused':
    case 'succeeded':
      return null
    case 'loading':
      return <StatusPanel title="Asking your AI service…" />
    case 'queued':
      return (
        <StatusPanel
          icon={WifiOff}
          title="Needs connection"
          message="AI insights load once you're online."
        />
      )
    case 'needsApproval':
      return <StatusPanel {...createApprovalPrompt(onReview)} />
    case 'failed':
      return (
        <StatusPanel
          icon={TriangleAlert}
          title="Couldn't get AI insights"
          message={FAILURE_MESSAGES[model.failure]}
          actions={[
            { label: 'Try again', onPress: onRetry },
            { label: 'Edit service', onPress: () => navigation.navigate('InsightsSettings') },
          ]}
        />
      )
  }
}

/** Settings shows the same prompt in a `Notice`. */
export function createApprovalPrompt(onReview: () => void): Required<StatusPanelProps> {
  return {
    icon: ShieldCheck,
    title: 'AI insights need your OK',
    message: 'Nothing is sent until you agree.',
    actions: [{ label: 'See what would be sent', onPress: onReview }],
  }
}

interface StatusPanelProps {
  /** Defaults to a spinner. */
  icon?: LucideIcon
  title: string
  message?: string
  actions?: readonly Action[]
}

/** An info `Notice` has the colour of the Patterns card, and would not stand out on it. */
function StatusPanel({ icon: Icon, title, message, actions }: StatusPanelProps): ReactElement {
  const styles = useStyles()
  const { primary } = useTheme().colors
  return (
    <Row aria-live="polite" gap="sm" align="flex-start" style={styles.panel}>
      {Icon ? <Icon size={18} color={primary} /> : <Spinner />}
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {actions && (
          <Row canWrap style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} isCompact variant="text" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  actions: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.md, columnGap: SPACING.sm },
}))
