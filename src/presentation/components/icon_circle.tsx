import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useTheme } from '@/hooks/use_theme'
import type { Tone } from '@/theme/colors'
import { RADII } from '@/theme/geometry'
import { Column } from './stack'

export interface IconStyle {
  icon: LucideIcon
  tone: Tone
}

export function IconCircle({
  icon: Icon,
  tone,
  size = 40,
}: IconStyle & { size?: number }): ReactElement {
  const { foreground, background } = useTheme().tones[tone]
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.pill, backgroundColor: background }}
    >
      <Icon size={Math.round(size * 0.52)} color={foreground} />
    </Column>
  )
}
