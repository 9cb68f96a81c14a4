import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { isUnresolved, type ReviewField } from '@/domain/scan/review/review_field'
import { useTheme } from '@/hooks/use_theme'

export function ConfidenceMark({
  label,
  field,
}: {
  label: string
  field: ReviewField
}): ReactElement {
  const { tones } = useTheme()
  const isOpen = isUnresolved(field)
  const Icon = isOpen ? TriangleAlert : CircleCheck
  const resolvedStatus = field.isAnswered ? 'checked by you' : 'read clearly'
  return (
    <View accessible role="img" aria-label={`${label} ${isOpen ? 'needs a look' : resolvedStatus}`}>
      <Icon size={18} color={tones[isOpen ? 'warning' : 'success'].foreground} />
    </View>
  )
}
