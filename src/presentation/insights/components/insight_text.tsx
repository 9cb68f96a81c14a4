import type { ReactElement } from 'react'
import type { Insight } from '@/domain/insights/insight'
import { Text } from '../../components/text'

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
