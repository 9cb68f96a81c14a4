import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Modal, ScrollView } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Button } from '../button'
import { Card } from '../card'
import { IconCircle } from '../icon_circle'
import { Row } from '../stack'
import { TitledMessage } from '../titled_message'

interface ConfirmDialogProps {
  icon: LucideIcon
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm(): void
  onCancel(): void
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <Card style={styles.dialog}>
          <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'info'} size={60} />
          <TitledMessage title={title} message={message} />
          <Row canWrap gap="sm" style={styles.buttons}>
            <Button
              variant="outline"
              label={cancelLabel}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  buttons: { alignSelf: 'stretch', marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}))
