import Navigation from 'lucide-react-native/icons/navigation'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import type { ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import { formatPhoneNumber } from '@/domain/contacts/phone_number'
import type { Vet } from '@/domain/contacts/vet'
import { getLivingPets } from '@/domain/vault/household'
import { usePorts } from '@/hooks/app_context'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Column } from '../../components/stack'
import { Text } from '../../components/text'
import { useCallVet } from '../use_call_vet'

const CALL_BUTTON_HEIGHT = 64

interface EmergencyVetCardProps {
  vet: Vet
  /** Names the pets that have `vet` as their own, to tell several vets apart. */
  showsPets: boolean
}

export function EmergencyVetCard({ vet, showsPets }: EmergencyVetCardProps): ReactElement {
  const { linker, locale } = usePorts()
  const callVet = useCallVet()
  const runTask = useRunTask()
  const { address } = vet
  const petNames = useVault(getLivingPets)
    .filter(({ emergencyVetId }) => emergencyVetId === vet.id)
    .map(({ name }) => name)
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" align="center">
          {joinDetails([
            vet.clinic ?? 'Emergency vet',
            showsPets && petNames.length > 0 && `For ${petNames.join(', ')}`,
          ])}
        </Text>
        <Text variant="title" align="center">
          {vet.name}
        </Text>
        <Text selectable variant="title" weight="regular" color="text" align="center">
          {formatPhoneNumber(vet.phone, locale.regionCode)}
        </Text>
      </Column>
      <Button
        variant="danger"
        icon={PhoneCall}
        label="Call"
        accessibilityLabel={`Call ${vet.name}`}
        onPress={() => callVet(vet)}
        style={{ minHeight: CALL_BUTTON_HEIGHT }}
      />
      {address ? (
        <Button
          isCompact
          variant="tinted"
          icon={Navigation}
          label={`Directions to ${address}`}
          onPress={() => runTask(() => linker.openDirections(address), "Couldn't open a maps app.")}
        />
      ) : null}
    </Card>
  )
}
