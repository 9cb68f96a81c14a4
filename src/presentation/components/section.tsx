import type { ReactElement, ReactNode } from 'react'
import { SPACING } from '@/theme/geometry'
import { Column } from './stack'
import { Text } from './text'

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="muted" style={{ paddingTop: SPACING.xs }}>
      {children}
    </Text>
  )
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  )
}
