import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { PetAvatar } from '../../components/pet_avatar'
import { Row } from '../../components/stack'

const AVATARS = [
  { species: 'dog', avatarColor: 'peach' },
  { species: 'cat', avatarColor: 'mint' },
  { species: 'rabbit', avatarColor: 'lilac' },
  { species: 'bird', avatarColor: 'sky' },
] as const

export function SpeciesLineup(): ReactElement {
  const styles = useStyles()
  return (
    <Row justify="center">
      {AVATARS.map((avatar) => (
        <View key={avatar.species} style={styles.avatar}>
          <PetAvatar pet={avatar} size={72} />
        </View>
      ))}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    marginHorizontal: -7,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
}))
