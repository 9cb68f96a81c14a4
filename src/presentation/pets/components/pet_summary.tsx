import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { joinDetails } from '@/domain/common/text'
import type { Pet } from '@/domain/pets/pet'
import { describeBreed, formatAge, SEX_LABELS } from '@/domain/pets/pet_description'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useLatestWeightText } from '@/hooks/use_latest_weight'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { PetAvatar } from '../../components/pet_avatar'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'

/** The link to the profile, in Pet detail's header. */
export function PetSummary({ pet }: { pet: Pet }): ReactElement {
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
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  avatarRing: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.onBar },
}))
