import Bot from 'lucide-react-native/icons/bot'
import type { ReactElement } from 'react'
import type { Insight } from '@/domain/insights/insight'
import type { IconStyle } from '../../components/icon_circle'
import { Text } from '../../components/text'

/** Marks the model's insights and settings, and nothing that the device works out itself. */
export const AI_ICON: IconStyle = { icon: Bot, tone: 'weight' }

export function InsightText({ insight: { text, emphasis } }: { insight: Insight }): ReactElement {
  if (!emphasis) return <Text>{text}</Text>
  const start = text.lastIndexOf(emphasis)
  return (
    <Text>
      {text.slice(0, start)}
      <Text weight="semibold">{emphasis}</Text>
      {text.slice(start + emphasis.length)}
    </Text>
  )
}
