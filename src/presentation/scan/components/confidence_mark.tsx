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
  const needsAnswer = isUnresolved(field)
  const Icon = needsAnswer ? TriangleAlert : CircleCheck
  const resolvedStatus = field.isAnswered ? 'checked by you' : 'read clearly'
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${needsAnswer ? 'needs a look' : resolvedStatus}`}
    >
      <Icon size={18} color={tones[needsAnswer ? 'warning' : 'success'].foreground} />
    </View>
  )
}
