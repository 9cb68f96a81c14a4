import { useMemo, useState, type ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import type { DisplayContext } from '@/domain/common/display_context'
import { formatCount } from '@/domain/common/text'
import { describeWeightChange } from '@/domain/weight/weight_change'
import { buildWeightChart, selectWeightRange, type ChartRange } from '@/domain/weight/weight_chart'
import type { WeightEntry } from '@/domain/weight/weight_entry'
import { formatWeight } from '@/domain/weight/weight_units'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Card } from '../../components/card'
import { ChipGroup, toOptions } from '../../components/chip_group'
import { Notice } from '../../components/notice'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { WeightChart } from './weight_chart'
import { WeightUnitToggle } from './weight_unit_toggle'

const RANGE_OPTIONS = toOptions<ChartRange>({ threeMonths: '3 months', year: '1 year', all: 'All' })

interface WeightTrendCardProps {
  entries: readonly WeightEntry[]
  latestEntry: WeightEntry
}

export function WeightTrendCard({ entries, latestEntry }: WeightTrendCardProps): ReactElement {
  const context = useDisplayContext()
  const { today, locale, weightUnit } = context
  const [range, setRange] = useState<ChartRange>(() =>
    selectWeightRange(entries, 'year', today).length > 1 ? 'year' : 'all',
  )
  const [selectedEntryId, setSelectedEntryId] = useState<string>()
  const rangeEntries = useMemo(
    () => selectWeightRange(entries, range, today),
    [entries, range, today],
  )
  const chart = useMemo(
    () => buildWeightChart(rangeEntries, weightUnit, locale),
    [rangeEntries, weightUnit, locale],
  )
  const selectedEntry = rangeEntries.find(({ id }) => id === selectedEntryId)
  const shownEntry = selectedEntry ?? latestEntry
  const trend = describeTrend(rangeEntries[0] ?? latestEntry, latestEntry, context)

  function selectRange(nextRange: ChartRange): void {
    setRange(nextRange)
    setSelectedEntryId(undefined)
  }

  return (
    <Card>
      <Column>
        <Row canWrap justify="space-between">
          <Text variant="display">{formatWeight(shownEntry.grams, weightUnit, locale)}</Text>
          <WeightUnitToggle grams={shownEntry.grams} />
        </Row>
        <Text variant="caption">
          {selectedEntry ? describeTrend(selectedEntry, selectedEntry, context) : trend}
        </Text>
      </Column>
      {chart ? (
        <WeightChart
          chart={chart}
          summary={`Weight chart, ${formatCount(rangeEntries.length, 'entry', 'entries')}. Latest ${formatWeight(latestEntry.grams, weightUnit, locale)}. ${trend}.`}
          highlightedEntryId={shownEntry.id}
          onSelectEntry={setSelectedEntryId}
        />
      ) : (
        <Notice message="No weights in this period. Choose a longer one, or add a weight." />
      )}
      {entries.length > 1 ? (
        <ChipGroup
          isCentered
          label="Period"
          options={RANGE_OPTIONS}
          value={range}
          onChange={selectRange}
        />
      ) : (
        <Notice message="Add another weight to see the trend." />
      )}
    </Card>
  )
}

function describeTrend(
  first: WeightEntry,
  last: WeightEntry,
  { weightUnit, locale }: DisplayContext,
): string {
  const firstDate = formatDate(first.date, locale)
  if (first === last) return `Weighed ${firstDate}`
  return `${describeWeightChange(first.grams, last.grams, weightUnit, locale)} since ${firstDate}`
}
