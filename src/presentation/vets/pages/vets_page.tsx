import PhoneCall from 'lucide-react-native/icons/phone-call'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { joinDetails } from '@/domain/common/text'
import { formatPhoneNumber } from '@/domain/contacts/phone_number'
import { getVets } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVault } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { RECORD_ICONS } from '../../components/record_icons'
import { CardList } from '../../components/screen/card_list'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'

export function VetsPage({ navigation }: PageProps<'Vets'>): ReactElement {
  const { regionCode } = useDisplayContext()
  const vets = useVault(getVets)
  return (
    <Screen title="Vets" isScrollable={false}>
      <CardList
        header={
          <Button
            variant="dashed"
            icon={Plus}
            label="Add vet"
            onPress={() => navigation.navigate('VetForm', {})}
          />
        }
        sections={[{ layout: 'rows', items: vets }]}
        getKey={(vet) => vet.id}
        renderItem={(vet) => (
          <ListRow
            leading={
              vet.isEmergency ? (
                <IconCircle icon={PhoneCall} tone="danger" />
              ) : (
                <IconCircle {...RECORD_ICONS.visit} />
              )
            }
            title={vet.name}
            subtitle={joinDetails([
              vet.isEmergency && 'Emergency',
              vet.clinic,
              formatPhoneNumber(vet.phone, regionCode),
            ])}
            onPress={() => navigation.navigate('VetForm', { vetId: vet.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork={<IconArtwork {...RECORD_ICONS.visit} />}
            title="No vets yet"
            message="Add your usual vet, and one to call in an emergency."
          />
        }
      />
    </Screen>
  )
}
