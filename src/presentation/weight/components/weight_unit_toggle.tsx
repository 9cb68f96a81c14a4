import type { ReactElement } from 'react'
import { getDisplayUnit, MINOR_UNITS } from '@/domain/weight/weight_units'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { toOptions } from '../../components/chip_group'
import { useRunTask } from '../../components/feedback/use_run_task'
import { SegmentedControl } from '../../components/segmented_control'

const UNIT_OPTIONS = toOptions({ kg: 'kg', lb: 'lb' })
const MINOR_UNIT_OPTIONS = toOptions(MINOR_UNITS)

/** With `grams`, the options are named after the units that this weight is shown in. */
export function WeightUnitToggle({ grams }: { grams?: number }): ReactElement {
  const { settings } = useServices()
  const runTask = useRunTask()
  const usesMinorUnits = grams !== undefined && getDisplayUnit(grams, 'kg') === 'g'
  return (
    <SegmentedControl
      isCompact
      label="Weight unit"
      options={usesMinorUnits ? MINOR_UNIT_OPTIONS : UNIT_OPTIONS}
      value={useDisplayContext().weightUnit}
      onChange={(weightUnit) => runTask(() => settings.update({ weightUnit }))}
    />
  )
}
