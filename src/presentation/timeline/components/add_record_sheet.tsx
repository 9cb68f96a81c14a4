import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { IconCircle } from '../../components/icon_circle'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { RECORD_ICONS } from '../../components/record_icons'
import { useRootNavigation } from '../../navigation/routes'

const RECORD_FORMS = [
  { type: 'vaccine', label: 'Vaccine', route: 'VaccineForm' },
  { type: 'visit', label: 'Vet visit', route: 'VisitForm' },
  { type: 'medication', label: 'Medication', route: 'MedicationForm' },
  { type: 'weight', label: 'Weight', route: 'WeightForm' },
  { type: 'customReminder', label: 'Reminder', route: 'ReminderForm' },
] as const

export function AddRecordSheet({ pet, onClose }: { pet: Pet; onClose(): void }): ReactElement {
  const navigation = useRootNavigation()
  const forms = RECORD_FORMS.filter(({ type }) => type !== 'customReminder' || !pet.deceasedOn)
  const options = forms.map(({ type, label, route }) => ({
    label,
    leading: <IconCircle {...RECORD_ICONS[type]} size={36} />,
    onPress: () => navigation.navigate(route, { petId: pet.id }),
  }))
  return <OptionSheet title={`Add for ${pet.name}`} options={options} onClose={onClose} />
}
