import type { ReactElement } from 'react'
import { formatCompactDate, formatMonthDay } from '@/domain/calendar/date_format'
import type { TimelineEntry } from '@/domain/timeline/timeline'
import { describeTimelineEntry } from '@/domain/timeline/timeline_description'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVaultIndex } from '@/hooks/use_vault'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { RECORD_ICONS } from '../../components/record_icons'
import { getRecordDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'

interface TimelineRowProps {
  entry: TimelineEntry
  /** Pass true when no section title gives the year. */
  showsYear?: boolean
}

export function TimelineRow({ entry, showsYear = false }: TimelineRowProps): ReactElement {
  const navigation = useRootNavigation()
  const context = useDisplayContext()
  const { today, locale } = context
  return (
    <ListRow
      {...describeTimelineEntry(entry, useVaultIndex(), context)}
      leading={<IconCircle {...RECORD_ICONS[entry.record.type]} />}
      trailing={
        showsYear
          ? formatCompactDate(entry.date, today, locale)
          : formatMonthDay(entry.date, locale)
      }
      onPress={() => navigation.navigate(...getRecordDestination(entry.record))}
    />
  )
}
