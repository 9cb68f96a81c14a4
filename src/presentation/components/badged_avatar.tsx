import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Pet } from '@/domain/pets/pet'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { IconCircle, type IconStyle } from './icon_circle'
import { PetAvatar } from './pet_avatar'

const BADGE_SCALE = 0.44

interface BadgedAvatarProps {
  pet: Pet
  badge: IconStyle
  /** Defaults to the size of an empty state's artwork. */
  size?: number
}

export function BadgedAvatar({ pet, badge, size = 112 }: BadgedAvatarProps): ReactElement {
  return (
    <View>
      <PetAvatar pet={pet} size={size} />
      <View style={useStyles().badge}>
        <IconCircle {...badge} size={Math.round(size * BADGE_SCALE)} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -5,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}))
