import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { Pet } from '@/domain/pets/pet'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { PetAvatar } from './pet_avatar'
import { Row } from './stack'
import { Text } from './text'
import { Touchable } from './touchable'

interface PetSelectorProps {
  pets: readonly Pet[]
  selectedPetId: string | undefined
  isDisabled?: boolean
  onSelect(petId: string): void
}

export function PetSelector({
  pets,
  selectedPetId,
  isDisabled,
  onSelect,
}: PetSelectorProps): ReactElement {
  const styles = useStyles()
  const width = useWindowDimensions().fontScale > MAX_FIXED_LAYOUT_FONT_SCALE ? '50%' : '25%'
  return (
    <Row canWrap role="radiogroup" aria-label="Pet" align="flex-start" style={styles.group}>
      {pets.map((pet) => {
        const isSelected = pet.id === selectedPetId
        return (
          <Touchable
            key={pet.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(pet.id)}
            style={[styles.option, { width }]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <PetAvatar pet={pet} size={50} />
            </View>
            <Text variant={isSelected ? 'label' : 'caption'} numberOfLines={1}>
              {pet.name}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { rowGap: SPACING.sm },
  option: { alignItems: 'center', paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: RADII.pill },
  selectedRing: { borderColor: colors.primary },
}))
