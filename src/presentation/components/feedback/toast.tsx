import type { ReactElement, ReactNode } from 'react'
import { AccessibilityInfo, useWindowDimensions } from 'react-native'
import { ToastProvider, useToast } from 'react-native-toast-notifications'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import type { Action } from '../button'
import { Row } from '../stack'
import { Text } from '../text'
import { Touchable } from '../touchable'

const DURATION_MS = 3000
const DURATION_WITH_ACTIONS_MS = 8000
/** Clears the tab bar and the add button. */
const BOTTOM_OFFSET = 150
const MAX_WIDTH = 398

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider
      offsetBottom={BOTTOM_OFFSET}
      animationDuration={150}
      swipeEnabled={false}
      renderToast={({ message, data, onHide }) => (
        <Toast message={message} actions={data} onHide={onHide} />
      )}
    >
      {children}
    </ToastProvider>
  )
}

/** Returns a function that replaces the current toast with `message`. */
export function useShowToast(): (message: string, actions?: readonly Action[]) => void {
  const toasts = useToast()
  return (message, actions = []) => {
    const duration = actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS
    toasts.hideAll()
    toasts.show(message, { data: actions, duration })
    AccessibilityInfo.announceForAccessibility(message)
  }
}

interface ToastProps {
  message: ReactNode
  actions: readonly Action[]
  onHide(): void
}

function Toast({ message, actions, onHide }: ToastProps): ReactElement {
  const styles = useStyles()
  const maxWidth = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_WIDTH)
  const width = actions.length > 0 ? maxWidth : undefined
  return (
    <Row canWrap style={[styles.toast, { width, maxWidth }]}>
      <Text color="onBar" style={styles.message}>
        {message}
      </Text>
      <Row canWrap justify="flex-end" style={actions.length > 0 && styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              onHide()
              onPress()
            }}
          >
            <Text color="onBar" weight="semibold">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { padding: SPACING.md },
  actions: { flexGrow: 1, maxWidth: '100%' },
  action: { maxWidth: '100%', paddingHorizontal: SPACING.md },
}))
