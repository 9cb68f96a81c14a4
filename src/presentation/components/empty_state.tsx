import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/theme/geometry'
import { Button, type Action } from './button'
import { Column } from './stack'
import { TitledMessage } from './titled_message'

interface EmptyStateProps {
  artwork: ReactNode
  title: string
  message: string
  action?: Action
  secondaryAction?: Action
}

/** Fills a screen that has no content: empty, locked or failed. */
export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {artwork}
      <Column gap="sm" style={styles.text}>
        <TitledMessage title={title} message={message} />
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button variant="text" {...secondaryAction} style={styles.secondaryAction} />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl },
  text: { width: '100%', maxWidth: 300 },
  action: { paddingHorizontal: SPACING.xxl },
  secondaryAction: { marginTop: -SPACING.sm },
})
