import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import type { PetHistory } from '@/domain/export/pet_history'
import { usePorts } from '@/hooks/app_context'
import { useEditDenial, useTier } from '@/hooks/use_access'
import { usePetHistory } from '@/hooks/use_exports'
import { BadgedAvatar } from '../../components/badged_avatar'
import { EmptyState } from '../../components/empty_state'
import { RECORD_ICONS } from '../../components/record_icons'
import { Screen } from '../../components/screen/screen'
import { Section } from '../../components/section'
import { Text } from '../../components/text'
import { useRootNavigation, type PageProps } from '../../navigation/routes'
import { LockedState } from '../../paywall/components/locked_state'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { AddToWalletButton } from '../components/add_to_wallet_button'
import { CardStatusNotice } from '../components/card_status_notice'
import { WalletCardBack } from '../components/wallet_card_back'
import { WalletCardFace } from '../components/wallet_card_face'

export function WalletCardPage({ route }: PageProps<'WalletCard'>): ReactElement {
  const { petId } = route.params
  const { passSigner } = usePorts()
  const history = usePetHistory(petId)
  const tier = useTier()
  if (!history) return <MissingPetPage />

  if (!passSigner || tier === 'free' || history.latestDoses.length === 0) {
    return (
      <Screen title="Wallet card" petId={petId}>
        <UnavailableState history={history} />
      </Screen>
    )
  }

  const footer = (
    <>
      <CardStatusNotice petId={petId} />
      <AddToWalletButton petId={petId} />
    </>
  )
  return (
    <Screen title="Wallet card" petId={petId} footer={footer}>
      <WalletCardFace history={history} />
      <Text variant="caption" align="center">
        Adding the card needs a connection. Its details go only to your wallet.
      </Text>
      <Section title="On the back">
        <WalletCardBack history={history} />
      </Section>
    </Screen>
  )
}

function UnavailableState({ history: { pet } }: { history: PetHistory }): ReactElement {
  const navigation = useRootNavigation()
  const { passSigner } = usePorts()
  const tier = useTier()
  const isEditable = useEditDenial(pet.id) === undefined
  const artwork = <BadgedAvatar pet={pet} badge={{ icon: Wallet, tone: 'info' }} />

  // Checked before the tier, so that nobody buys Plus for a card that this build cannot make.
  if (!passSigner) {
    return (
      <EmptyState
        artwork={artwork}
        title="Wallet cards are unavailable"
        message="This version of Tailkeep can't make them. The boarding kit has the same vaccine dates."
        action={{
          label: 'Open boarding kit',
          onPress: () => navigation.replace('BoardingKit', { petId: pet.id }),
        }}
      />
    )
  }
  if (tier === 'free') {
    return (
      <LockedState
        artwork={artwork}
        title="Vaccine dates in your wallet"
        message="Show them at the front desk without opening the app."
      />
    )
  }

  const addAction = {
    label: 'Add vaccine',
    onPress: () => navigation.navigate('VaccineForm', { petId: pet.id }),
  }
  return (
    <EmptyState
      artwork={<BadgedAvatar pet={pet} badge={RECORD_ICONS.vaccine} />}
      title="No vaccines to show"
      message="Add a vaccine first, and its dates will go on the card."
      action={isEditable ? addAction : undefined}
    />
  )
}
