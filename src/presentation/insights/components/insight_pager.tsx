import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { formatCount } from '@/domain/common/text'
import type { Insight } from '@/domain/insights/insight'
import { useServices } from '@/hooks/app_context'
import { useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { Badge } from '../../components/badge'
import { Button } from '../../components/button'
import { useShowToast } from '../../components/feedback/toast'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconButton } from '../../components/icon_button'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { AI_ICON } from '../insight_icons'
import { InsightText } from './insight_text'
import { PatternsHeader } from './patterns_header'

/** Shows one of `insights` at a time, so that the card leaves room for the timeline. */
export function InsightPager({ insights }: { insights: readonly Insight[] }): ReactElement | null {
  const { dismissInsight, restoreInsight } = useServices().insights
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const showToast = useShowToast()
  const { colors } = useTheme()
  const [selectedIndex, setSelectedIndex] = useState(0)
  const pageIndex = Math.min(selectedIndex, insights.length - 1)
  const insight = insights[pageIndex]
  if (!insight) return null

  function showNextInsight(): void {
    const nextIndex = (pageIndex + 1) % insights.length
    setSelectedIndex(nextIndex)
    AccessibilityInfo.announceForAccessibility(insights[nextIndex]?.text ?? '')
  }

  async function dismissWithUndo(target: Insight): Promise<void> {
    await dismissInsight(target)
    showToast('Pattern dismissed', [
      { label: 'Undo', onPress: () => runTask(() => restoreInsight(target)) },
    ])
  }

  const position = `${pageIndex + 1} of ${insights.length}`
  const controls = (
    <>
      {insights.length > 1 && (
        <Touchable aria-label={`${position}. Next pattern`} onPress={showNextInsight}>
          <Row>
            <Text variant="caption">{position}</Text>
            <ChevronRight size={18} color={colors.primary} />
          </Row>
        </Touchable>
      )}
      <IconButton
        icon={X}
        size={18}
        label="Dismiss pattern"
        onPress={() => runTask(() => dismissWithUndo(insight))}
      />
    </>
  )
  return (
    <>
      <PatternsHeader
        badge={insight.source === 'model' && <Badge {...AI_ICON} label="AI" />}
        controls={controls}
      />
      <InsightText insight={insight} />
      <Row canWrap justify="space-between" style={{ columnGap: SPACING.lg }}>
        <Text variant="caption">Discuss with your vet</Text>
        <Button
          isCompact
          variant="text"
          label={`See ${formatCount(insight.basis.length, 'record')}`}
          onPress={() =>
            navigation.navigate('InsightRecords', { petId: insight.petId, insightId: insight.id })
          }
          style={{ paddingHorizontal: 0 }}
        />
      </Row>
    </>
  )
}
