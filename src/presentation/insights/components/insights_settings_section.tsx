import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { getEndpointHost } from '@/domain/insights/insights_endpoint'
import { findApprovedEndpoint, needsApproval } from '@/domain/insights/insights_state'
import { useServices } from '@/hooks/app_context'
import { useInsightsState } from '@/hooks/use_insights'
import { RowCard } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconCircle } from '../../components/icon_circle'
import { LinkRow } from '../../components/link_row'
import { Notice } from '../../components/notice'
import { Section } from '../../components/section'
import { SwitchRow } from '../../components/switch_row'
import { createApprovalNotice } from '../approval_notice'
import { AI_ICON } from '../insight_icons'
import { OptInSheet } from './opt_in_sheet'

export function InsightsSettingsSection(): ReactElement {
  const { insights } = useServices()
  const state = useInsightsState()
  const runTask = useRunTask()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const sources = findApprovedEndpoint(state) ? 'On this phone and with AI' : 'On this phone only'
  return (
    <Section title="Insights">
      <RowCard>
        <SwitchRow
          leading={<IconCircle icon={Sparkles} tone="info" />}
          title="Patterns"
          subtitle={state.isEnabled ? sources : 'Spot trends, with optional AI'}
          value={state.isEnabled}
          onChange={(isEnabled) => (isEnabled ? setIsSheetOpen(true) : runTask(insights.optOut))}
        />
        <LinkRow
          {...AI_ICON}
          title="AI service"
          subtitle={state.endpoint ? getEndpointHost(state.endpoint) : 'Not set up. Optional.'}
          destination={['InsightsSettings', undefined]}
        />
      </RowCard>
      {needsApproval(state) && <Notice {...createApprovalNotice(() => setIsSheetOpen(true))} />}
      {isSheetOpen && <OptInSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  )
}
