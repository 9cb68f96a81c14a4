import { usePreventRemove, type NavigationAction } from '@react-navigation/native'
import PencilOff from 'lucide-react-native/icons/pencil-off'
import { useRef, useState, type ReactNode } from 'react'
import { useRootNavigation } from '../../navigation/routes'
import { ConfirmDialog } from '../overlays/confirm_dialog'

interface DiscardGuard {
  /** The screen must render this. */
  discardDialog: ReactNode
  /** Call before leaving after a save. */
  disableGuard(): void
}

/** Asks before the close button, the back gesture or Android's back button discards edits. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useRootNavigation()
  const isDisabledRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()

  usePreventRemove(hasEdits, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return {
    disableGuard() {
      isDisabledRef.current = true
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        isDestructive
        icon={PencilOff}
        title="Discard changes?"
        message="What you entered will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(undefined)
          navigation.dispatch(blockedAction)
        }}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  }
}
