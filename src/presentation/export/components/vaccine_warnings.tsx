import type { ReactElement } from 'react'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { findVaccineWarnings } from '@/domain/export/boarding_checks'
import type { DoseSummary } from '@/domain/export/dose_summary'
import type { PetHistory } from '@/domain/export/pet_history'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import type { Action } from '../../components/button'
import { Notice } from '../../components/notice'
import { useRootNavigation } from '../../navigation/routes'

interface VaccineWarningsProps {
  history: PetHistory
  pickUpOn: CalendarDate | undefined
}

export function VaccineWarnings({ history, pickUpOn }: VaccineWarningsProps): ReactElement[] {
  const petId = history.pet.id
  const navigation = useRootNavigation()
  const context = useDisplayContext()
  const isEditable = useEditDenial(petId) === undefined

  function createAction({ vaccine, validity }: DoseSummary): Action {
    if (validity === 'unknown') {
      return {
        label: 'Add expiry date',
        onPress: () => navigation.navigate('VaccineForm', { petId, recordId: vaccine.id }),
      }
    }
    return {
      label: 'Record new dose',
      onPress: () => navigation.navigate('VaccineForm', { petId, previousDoseId: vaccine.id }),
    }
  }

  return findVaccineWarnings(history, context, pickUpOn).map(({ dose, message }) => (
    <Notice
      key={dose.vaccine.id}
      tone="warning"
      message={message}
      actions={isEditable ? [createAction(dose)] : []}
    />
  ))
}
