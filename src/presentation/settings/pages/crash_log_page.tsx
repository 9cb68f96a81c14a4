import Bug from 'lucide-react-native/icons/bug'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Button } from '../../components/button'
import { RowCard } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconArtwork } from '../../components/icon_artwork'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'

export function CrashLogPage(): ReactElement {
  const { crashLog } = useServices()
  const { reports } = useStore(crashLog.store)
  const { locale } = useDisplayContext()
  const runTask = useRunTask()

  if (reports.length === 0) {
    return (
      <Screen title="Crash log">
        <EmptyState
          artwork={<IconArtwork icon={CircleCheck} tone="medication" />}
          title="No problems recorded"
          message="If something goes wrong, a report will appear here for you to share."
        />
      </Screen>
    )
  }
  return (
    <Screen
      title="Crash log"
      footer={
        <>
          <Button
            icon={Share}
            label="Share log"
            onPress={() => runTask(crashLog.shareLog, "Couldn't open the share sheet.")}
          />
          <Button
            isCompact
            variant="dangerText"
            label="Clear log"
            onPress={() => runTask(crashLog.clearLog)}
          />
        </>
      }
    >
      <Notice message="A report says where in the app a problem happened. It holds nothing from your records." />
      <RowCard>
        {reports.map((report, index) => (
          <ListRow
            key={index}
            leading={<IconCircle icon={Bug} tone="document" />}
            title={formatDate(toCalendarDate(report.occurredAt), locale)}
            subtitle={`Tailkeep ${report.appVersion}`}
          />
        ))}
      </RowCard>
    </Screen>
  )
}
