import { useState, type ReactElement } from 'react'
import { describeLeadDays, type LeadTimes } from '@/domain/reminders/lead_times'
import { getLeadTimes } from '@/domain/vault/household'
import { useServices } from '@/hooks/app_context'
import { useVault } from '@/hooks/use_vault'
import { ChipGroup } from '../../components/chip_group'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { Sheet } from '../../components/overlays/sheet'
import { REMINDER_ICONS } from '../../components/record_icons'

const LEAD_DAY_OPTIONS = [0, 1, 3, 7, 14, 21, 30, 45, 60, 90].map((value) => ({
  value,
  label: describeLeadDays(value),
}))

export function LeadTimeRow({
  kind,
  title,
}: {
  kind: keyof LeadTimes
  title: string
}): ReactElement {
  const { reminders } = useServices()
  const runTask = useRunTask()
  const leadDays = useVault(getLeadTimes)[kind]
  const [isChoosing, setIsChoosing] = useState(false)

  function selectLeadDays(value: number): void {
    setIsChoosing(false)
    runTask(() => reminders.setLeadDays(kind, value))
  }

  return (
    <>
      <ListRow
        leading={<IconCircle {...REMINDER_ICONS[kind]} />}
        title={title}
        subtitle={describeLeadDays(leadDays)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title={title}
          subtitle="We remind you at this time, and again on the day."
          onClose={() => setIsChoosing(false)}
        >
          <ChipGroup
            label="Remind me"
            options={LEAD_DAY_OPTIONS}
            value={leadDays}
            onChange={selectLeadDays}
          />
        </Sheet>
      )}
    </>
  )
}
