import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Pet } from '@/domain/pets/pet'
import { getPets } from '@/domain/vault/household'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { useVault } from '@/hooks/use_vault'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { Header, HeaderTitle } from '../../components/screen/header'
import { Row } from '../../components/stack'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { PetPickerSheet } from './pet_picker_sheet'
import { PetSummary } from './pet_summary'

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

const useStyles = createStylesHook(({ colors }) => ({
  switcher: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  summaryRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  exportButton: { paddingHorizontal: SPACING.md },
}))
