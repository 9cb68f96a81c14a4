import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AVATAR_COLORS, type AvatarColor } from '@/domain/pets/pet'
import { createStylesHook } from '@/hooks/use_theme'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { RADII } from '@/theme/geometry'
import { useFormField } from '../../components/form/use_form_field'
import { Row } from '../../components/stack'
import { Touchable } from '../../components/touchable'

export function AvatarColorField(): ReactElement {
  const styles = useStyles()
  const { value, setValue } = useFormField<AvatarColor>('avatarColor')
  return (
    <Row role="radiogroup" aria-label="Background color">
      {AVATAR_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={`${color} background`}
          aria-checked={color === value}
          onPress={() => setValue(color)}
        >
          <View
            style={[
              styles.swatch,
              color === value && styles.selectedSwatch,
              { backgroundColor: AVATAR_BACKGROUNDS[color] },
            ]}
          />
        </Touchable>
      ))}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  swatch: { width: 28, height: 28, alignSelf: 'center', borderRadius: RADII.pill },
  selectedSwatch: { borderWidth: 2.5, borderColor: colors.primary },
}))
