import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { IconButton } from '../../components/icon_button'
import { RowContent } from '../../components/list_row'
import { Column, Row } from '../../components/stack'
import { Touchable } from '../../components/touchable'

interface AttachmentRowProps {
  thumbnail: ReactNode
  title: string
  subtitle: string
  onOpen?(): void
  onRemove?(): void
}

export function AttachmentRow({
  thumbnail,
  onOpen,
  onRemove,
  ...texts
}: AttachmentRowProps): ReactElement {
  const content = <RowContent leading={thumbnail} {...texts} />
  return (
    <Row>
      <Column isFlexible>
        {onOpen ? <Touchable onPress={onOpen}>{content}</Touchable> : content}
      </Column>
      {onRemove && (
        <IconButton icon={X} color="muted" label="Remove attachment" onPress={onRemove} />
      )}
    </Row>
  )
}
