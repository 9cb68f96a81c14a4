import Sparkles from 'lucide-react-native/icons/sparkles'
import { useMemo, type ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import type { Insight } from '@/domain/insights/insight'
import { getTimeline, getTimelineEntryKey, type TimelineEntry } from '@/domain/timeline/timeline'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetInsights } from '@/hooks/use_insights'
import { usePet, useVaultIndex } from '@/hooks/use_vault'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { CardList, type ListSection } from '../../components/screen/card_list'
import { Screen } from '../../components/screen/screen'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import type { PageProps } from '../../navigation/routes'
import { TimelineRow } from '../../timeline/components/timeline_row'
import { InsightText } from '../components/insight_text'
import { AI_ICON, DEVICE_ICON } from '../insight_icons'

const SOURCE_BADGES = {
  device: { ...DEVICE_ICON, label: 'Found on this phone' },
  model: { ...AI_ICON, label: 'Written by AI' },
} as const

export function InsightRecordsPage({
  navigation,
  route,
}: PageProps<'InsightRecords'>): ReactElement {
  const { petId, insightId } = route.params
  const insight = usePetInsights(usePet(petId))?.insights.find(({ id }) => id === insightId)
  return (
    <Screen title="Pattern" petId={petId} isScrollable={!insight}>
      {insight ? (
        <InsightRecords insight={insight} />
      ) : (
        <EmptyState
          artwork={<IconArtwork icon={Sparkles} tone="info" />}
          title="This pattern is gone"
          message="The records behind it were changed or deleted."
          action={{ label: 'Back to Timeline', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  )
}

function InsightRecords({ insight }: { insight: Insight }): ReactElement {
  const index = useVaultIndex()
  const { today } = useDisplayContext()
  const sections = useMemo((): ListSection<TimelineEntry>[] => {
    const recordIds = new Set(insight.basis)
    const items = getTimeline(index, insight.petId, today).filter(
      ({ record, isEnd }) => recordIds.has(record.id) && !isEnd,
    )
    return [{ title: `Based on ${formatCount(items.length, 'record')}`, layout: 'rows', items }]
  }, [index, insight, today])

  return (
    <CardList
      header={
        <Card>
          <Row>
            <Badge {...SOURCE_BADGES[insight.source]} />
          </Row>
          <InsightText insight={insight} />
          <Text variant="caption">
            Discuss with your vet. This is not a diagnosis, and it can be wrong.
          </Text>
        </Card>
      }
      sections={sections}
      getKey={getTimelineEntryKey}
      renderItem={(entry) => <TimelineRow showsYear entry={entry} />}
    />
  )
}
