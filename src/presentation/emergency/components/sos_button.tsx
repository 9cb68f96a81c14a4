import PhoneCall from 'lucide-react-native/icons/phone-call'
import type { ReactElement } from 'react'
import { getEmergencyVets } from '@/domain/contacts/emergency_vets'
import { useServices } from '@/hooks/app_context'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { useCallVet } from '../use_call_vet'

export function SosButton({ petId }: { petId?: string }): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const { vault } = useServices()
  const navigation = useRootNavigation()
  const callVet = useCallVet()

  function openEmergency(): void {
    const [vet, ...otherVets] = getEmergencyVets(vault.index, petId)
    if (vet && otherVets.length === 0) callVet(vet)
    navigation.navigate('Emergency', { petId })
  }

  return (
    <Touchable aria-label="SOS, call the emergency vet" onPress={openEmergency}>
      <Row gap="xs" style={styles.pill}>
        <PhoneCall size={16} color={colors.emergency} />
        <Text
          variant="label"
          weight="semibold"
          color="emergency"
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        >
          SOS
        </Text>
      </Row>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    height: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.onBar,
  },
}))
