import type { ReactElement } from 'react'
import { describeDosage, describePeriod, type Medication } from '@/domain/medications/medication'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useReminders } from '@/hooks/use_reminders'
import { Card, Divider } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { Chevron, RowContent } from '../../components/list_row'
import { RECORD_ICONS } from '../../components/record_icons'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { getRecordDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'
import { DueBadge } from '../../reminders/components/due_badge'

export function MedicationCard({
  medication,
  isActive,
}: {
  medication: Medication
  isActive: boolean
}): ReactElement {
  const navigation = useRootNavigation()
  const { today, locale } = useDisplayContext()
  const refill = useReminders().find(({ refId }) => refId === medication.id)
  return (
    <Touchable onPress={() => navigation.navigate(...getRecordDestination(medication))}>
      <Card>
        <RowContent
          leading={
            <IconCircle
              icon={RECORD_ICONS.medication.icon}
              tone={isActive ? 'medication' : 'neutral'}
            />
          }
          title={medication.name}
          subtitle={describeDosage(medication)}
          accessory={<Chevron />}
        />
        {isActive && medication.instructions ? <Text>{medication.instructions}</Text> : null}
        <Divider />
        <Row canWrap gap="xs" justify="space-between">
          <Text variant="caption">{describePeriod(medication, today, locale)}</Text>
          {refill && (
            <Row gap="xs">
              <Text variant="caption">Refill</Text>
              <DueBadge dueOn={refill.dueOn} />
            </Row>
          )}
        </Row>
      </Card>
    </Touchable>
  )
}
