import PhoneCall from 'lucide-react-native/icons/phone-call'
import type { ReactElement } from 'react'
import { getEmergencyVets } from '@/domain/contacts/emergency_vets'
import { getVets } from '@/domain/vault/household'
import { useVaultIndex } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'
import { EmergencyVetCard } from '../components/emergency_vet_card'
import { TriageSection } from '../components/triage_section'
import { VetCallList } from '../components/vet_call_list'

export function EmergencyPage({ navigation, route }: PageProps<'Emergency'>): ReactElement {
  const index = useVaultIndex()
  const emergencyVets = getEmergencyVets(index, route.params.petId)
  const otherVets = getVets(index).filter((vet) => !emergencyVets.includes(vet))
  return (
    <Screen isEmergency title="Emergency" leading={<CloseButton />}>
      {emergencyVets.map((vet) => (
        <EmergencyVetCard key={vet.id} vet={vet} showsPets={emergencyVets.length > 1} />
      ))}
      {emergencyVets.length === 0 && (
        <>
          <VetCallList title="Your vets" vets={otherVets} />
          <Card>
            <EmptyState
              artwork={<IconArtwork icon={PhoneCall} tone="danger" />}
              title="No emergency vet yet"
              message="Add one, and SOS will call them in a single tap from any screen."
              action={{
                label: 'Add emergency vet',
                onPress: () => navigation.navigate('VetForm', { isEmergency: true }),
              }}
            />
          </Card>
        </>
      )}
      <TriageSection
        petId={route.params.petId}
        onSelectPet={(petId) => navigation.setParams({ petId })}
      />
      {emergencyVets.length > 0 && <VetCallList title="Other vets" vets={otherVets} />}
    </Screen>
  )
}
