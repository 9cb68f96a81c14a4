import type { ReactElement } from 'react'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { toOptions } from '../../components/chip_group'
import { useRunTask } from '../../components/feedback/use_run_task'
import { SegmentedControl } from '../../components/segmented_control'

const UNIT_OPTIONS = toOptions({ kg: 'kg', lb: 'lb' })

export function WeightUnitToggle(): ReactElement {
  const { settings } = useServices()
  const runTask = useRunTask()
  return (
    <SegmentedControl
      label="Weight unit"
      options={UNIT_OPTIONS}
      value={useDisplayContext().weightUnit}
      onChange={(weightUnit) => runTask(() => settings.update({ weightUnit }))}
    />
  )
}
