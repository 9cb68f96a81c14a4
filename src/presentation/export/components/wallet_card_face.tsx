import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SvgXml } from 'react-native-svg'
import type { PetHistory } from '@/domain/export/pet_history'
import { getVaccineCardContent } from '@/domain/wallet/vaccine_card'
import { useDisplayContext } from '@/hooks/use_display_context'
import { RADII, SPACING } from '@/theme/geometry'
import { createLogoSvg } from '@/theme/logo'
import { WALLET_CARD_COLORS } from '@/theme/wallet_card'
import { PetAvatar } from '../../components/pet_avatar'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'

const LOGO = createLogoSvg(WALLET_CARD_COLORS.foreground)

interface WalletCardFaceProps {
  history: PetHistory
  /** Hides the card from screen readers. */
  isDecorative?: boolean
}

export function WalletCardFace({ history, isDecorative }: WalletCardFaceProps): ReactElement {
  const card = getVaccineCardContent(history, useDisplayContext())
  return (
    <Column aria-hidden={isDecorative} gap="md" style={styles.card}>
      <Row canWrap justify="space-between">
        <Row gap="xs">
          <SvgXml xml={LOGO} width={18} height={18} />
          <Text variant="label" style={styles.value}>
            Tailkeep
          </Text>
        </Row>
        <Text variant="caption" style={styles.value}>
          Vaccine card
        </Text>
      </Row>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="display" numberOfLines={1} style={styles.value}>
            {card.petName}
          </Text>
          <Row canWrap style={styles.identity}>
            {card.identityFields.map(({ label, value }) => (
              <Text key={label} variant="caption" style={styles.value}>
                {value}
              </Text>
            ))}
          </Row>
        </Column>
        <PetAvatar pet={history.pet} size={56} />
      </Row>
      {card.frontDoseFields.length > 0 && (
        <Row gap="md" align="flex-end">
          {card.frontDoseFields.map(({ label, value }, index) => (
            <Column key={index} accessible isFlexible>
              <Text variant="badge" weight="regular" style={styles.label}>
                {label}
              </Text>
              <Text weight="medium" style={styles.value}>
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: WALLET_CARD_COLORS.background,
  },
  identity: { columnGap: SPACING.md },
  value: { color: WALLET_CARD_COLORS.foreground },
  label: { color: WALLET_CARD_COLORS.label },
})
