import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { joinDetails } from '@/domain/common/text'
import type { Pet } from '@/domain/pets/pet'
import { describeBreed, formatAge, SEX_LABELS } from '@/domain/pets/pet_description'
import { getPets } from '@/domain/vault/household'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useLatestWeightText } from '@/hooks/use_latest_weight'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { useVault } from '@/hooks/use_vault'
import { RADII, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { Button } from '../../components/button'
import { PetAvatar } from '../../components/pet_avatar'
import { Header, HeaderTitle } from '../../components/screen/header'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { PetPickerSheet } from './pet_picker_sheet'

interface PetHeaderProps {
  pet: Pet
  onSwitchPet(petId: string): void
}

export function PetHeader({ pet, onSwitchPet }: PetHeaderProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const navigation = useRootNavigation()
  const pets = useVault(getPets)
  const [isSwitching, setIsSwitching] = useState(false)

  const switcher = (
    <Touchable
      aria-label={`Switch pet, now ${pet.name}`}
      onPress={() => setIsSwitching(true)}
      style={styles.switcher}
    >
      <HeaderTitle>{pet.name}</HeaderTitle>
      <View>
        <ChevronDown size={18} color={colors.onBar} />
      </View>
    </Touchable>
  )

  return (
    <Header title={pets.length > 1 ? switcher : pet.name} petId={pet.id}>
      <Row gap="sm" style={styles.summaryRow}>
        <PetSummary pet={pet} />
        <Button
          isCompact
          variant="bar"
          icon={Share}
          label="Export"
          onPress={() => navigation.navigate('Export', { petId: pet.id })}
          style={styles.exportButton}
        />
      </Row>
      {isSwitching && (
        <PetPickerSheet
          pets={pets}
          selectedPetId={pet.id}
          onSelect={onSwitchPet}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Header>
  )
}

function PetSummary({ pet }: { pet: Pet }): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const navigation = useRootNavigation()
  const { today } = useDisplayContext()
  const weight = useLatestWeightText(pet.id)
  const details = joinDetails([pet.sex && SEX_LABELS[pet.sex], formatAge(pet, today), weight])
  const textProps = { color: 'onBar', maxFontSizeMultiplier: MAX_FIXED_LAYOUT_FONT_SCALE } as const
  return (
    <Touchable
      aria-label={`Profile: ${joinDetails([describeBreed(pet), details])}`}
      onPress={() => navigation.navigate('PetProfile', { petId: pet.id })}
      style={styles.summary}
    >
      <View style={styles.avatarRing}>
        <PetAvatar pet={pet} size={50} />
      </View>
      <Column isFlexible>
        <Row>
          <Text {...textProps} weight="medium" numberOfLines={1}>
            {describeBreed(pet)}
          </Text>
          <View>
            <ChevronRight size={18} color={colors.onBar} />
          </View>
        </Row>
        <Text {...textProps} variant="caption" numberOfLines={2}>
          {details || 'View or edit profile'}
        </Text>
      </Column>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  switcher: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  summaryRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  exportButton: { paddingHorizontal: SPACING.md },
  avatarRing: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.onBar },
}))
