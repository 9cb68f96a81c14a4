import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useTier } from '@/hooks/use_access'
import { Button } from '../../components/button'
import { useShowToast } from '../../components/feedback/toast'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { Text } from '../../components/text'
import type { PageProps } from '../../navigation/routes'
import { PurchaseControls } from '../components/purchase_controls'
import { SpeciesLineup } from '../components/species_lineup'
import { TierTable } from '../components/tier_table'

const PAID_MESSAGE = 'You have Plus. Thank you!'

export function PaywallPage({ navigation, route }: PageProps<'Paywall'>): ReactElement {
  const isPaid = useTier() === 'paid'
  const isFocused = useIsFocused()
  const showToast = useShowToast()

  const openNextScreen = useEffectEvent(() => {
    if (!route.params) return
    showToast(PAID_MESSAGE)
    navigation.replace(...route.params.next)
  })
  useEffect(() => {
    if (isPaid && isFocused) openNextScreen()
  }, [isPaid, isFocused])

  return (
    <Screen
      title="Tailkeep Plus"
      leading={<CloseButton />}
      footer={
        isPaid ? <Button label="Continue" onPress={navigation.goBack} /> : <PurchaseControls />
      }
    >
      <SpeciesLineup />
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {isPaid ? PAID_MESSAGE : 'Room for the whole family'}
      </Text>
      <TierTable />
      <Text variant="caption" align="center">
        If Plus ends, everything you saved stays yours to read and export.
      </Text>
      <Button
        isCompact
        variant="text"
        label="Privacy statement"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  )
}
