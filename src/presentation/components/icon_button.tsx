import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useTheme } from '@/hooks/use_theme'
import type { ColorName } from '@/theme/colors'
import type { Action } from './button'
import { Touchable } from './touchable'

interface IconButtonProps extends Action {
  icon: LucideIcon
  color?: ColorName
  size?: number
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'primary',
  size = 22,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={{ alignItems: 'center' }}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  )
}
