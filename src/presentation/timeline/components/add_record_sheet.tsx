import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { useTier } from '@/hooks/use_access'
import { IconCircle } from '../../components/icon_circle'
import { OptionSheet, type SheetOption } from '../../components/overlays/option_sheet'
import { RECORD_ICONS } from '../../components/record_icons'
import type { Destination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'

const ICON_SIZE = 36

const RECORD_FORMS = [
  { type: 'vaccine', label: 'Vaccine', route: 'VaccineForm' },
  { type: 'visit', label: 'Vet visit', route: 'VisitForm' },
  { type: 'medication', label: 'Medication', route: 'MedicationForm' },
  { type: 'weight', label: 'Weight', route: 'WeightForm' },
  { type: 'customReminder', label: 'Reminder', route: 'ReminderForm' },
] as const

const PAID_FEATURES = [
  { iconStyle: RECORD_ICONS.document, label: 'Document', route: 'DocumentForm' },
  { iconStyle: { icon: ScanText, tone: 'info' }, label: 'Scan a document', route: 'ScanFlow' },
] as const

export function getRecordFormOptions(
  pet: Pet,
  openForm: (destination: Destination) => void,
): SheetOption[] {
  const forms = RECORD_FORMS.filter(({ type }) => type !== 'customReminder' || !pet.deceasedOn)
  return forms.map(({ type, label, route }) => ({
    label,
    leading: <IconCircle {...RECORD_ICONS[type]} size={ICON_SIZE} />,
    onPress: () => openForm([route, { petId: pet.id }]),
  }))
}

export function AddRecordSheet({ pet, onClose }: { pet: Pet; onClose(): void }): ReactElement {
  const navigation = useRootNavigation()
  const isLocked = useTier() === 'free'
  const options = [
    ...getRecordFormOptions(pet, (destination) => navigation.navigate(...destination)),
    ...PAID_FEATURES.map(({ iconStyle, label, route }) => ({
      label,
      description: isLocked ? 'With Tailkeep Plus' : undefined,
      leading: <IconCircle {...iconStyle} size={ICON_SIZE} />,
      onPress: () =>
        isLocked
          ? navigation.navigate('Paywall', { next: [route, { petId: pet.id }] })
          : navigation.navigate(route, { petId: pet.id }),
    })),
  ]
  return <OptionSheet title={`Add for ${pet.name}`} options={options} onClose={onClose} />
}
