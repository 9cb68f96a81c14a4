import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { getVets } from '@/domain/vault/household'
import { usePorts } from '@/hooks/app_context'
import { useVault } from '@/hooks/use_vault'
import { useRootNavigation } from '../../navigation/routes'
import { IconCircle } from '../icon_circle'
import { OptionSheet, type SheetOption } from '../overlays/option_sheet'
import type { FieldProps } from './field_frame'
import { PickerInput } from './picker_input'
import { useFormField } from './use_form_field'

/** The value is a vet's id, or an empty string for no vet. */
export function VetField({
  isEmergency,
  ...fieldProps
}: FieldProps & { isEmergency?: boolean }): ReactElement {
  const { cryptography } = usePorts()
  const navigation = useRootNavigation()
  const vets = useVault(getVets)
  const { value, setValue } = useFormField<string>(fieldProps.name)
  const [isPicking, setIsPicking] = useState(false)
  const [newVetId, setNewVetId] = useState('')
  const selectedVet = vets.find((vet) => vet.id === value)
  const isNewVetSaved = vets.some((vet) => vet.id === newVetId)

  const selectNewVet = useEffectEvent(() => setValue(newVetId))
  useEffect(() => {
    if (isNewVetSaved) selectNewVet()
  }, [isNewVetSaved])

  function addVet(): void {
    const vetId = cryptography.createUuid()
    setNewVetId(vetId)
    navigation.navigate('VetForm', { vetId, isEmergency })
  }

  const options: SheetOption[] = [
    ...vets.map((vet) => ({
      label: vet.name,
      description: vet.clinic,
      isSelected: vet === selectedVet,
      onPress: () => setValue(vet.id),
    })),
    { label: 'None', isSelected: !selectedVet, onPress: () => setValue('') },
    {
      label: 'Add a vet',
      leading: <IconCircle icon={Plus} tone="info" size={28} />,
      onPress: addVet,
    },
  ]

  return (
    <>
      <PickerInput
        {...fieldProps}
        valueText={selectedVet?.name}
        placeholder={vets.length > 0 ? 'Choose a vet' : 'Add a vet'}
        icon={vets.length > 0 ? ChevronDown : Plus}
        onPress={vets.length > 0 ? () => setIsPicking(true) : addVet}
      />
      {isPicking && (
        <OptionSheet title="Choose a vet" options={options} onClose={() => setIsPicking(false)} />
      )}
    </>
  )
}
