import type { ReactElement } from 'react'
import { getVaccineStatus, type Vaccine } from '@/domain/vaccines/vaccine'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useReminders } from '@/hooks/use_reminders'
import { Notice } from '../../components/notice'
import { RECORD_ICONS } from '../../components/record_icons'
import { useRootNavigation } from '../../navigation/routes'

/** A reminder opens the earlier dose, whose dates a user could overwrite with the booster's. */
export function DueDoseNotice({ vaccine }: { vaccine: Vaccine }): ReactElement | null {
  const { id, petId } = vaccine
  const navigation = useRootNavigation()
  const { today } = useDisplayContext()
  const denial = useEditDenial(petId)
  const reminder = useReminders().find(({ refId }) => refId === id)
  const isDue = reminder && getVaccineStatus(vaccine, today, reminder.leadDays) !== 'current'
  if (!isDue || denial) return null

  return (
    <Notice
      icon={RECORD_ICONS.vaccine.icon}
      message="Had the next dose? Record it separately to keep this one in the history."
      actions={[
        {
          label: 'Record new dose',
          onPress: () => navigation.replace('VaccineForm', { petId, previousDoseId: id }),
        },
      ]}
    />
  )
}
