import type { ReactElement } from 'react'
import { Text } from './text'

/** A centred heading above its explanation. The parent sets the gap between them. */
export function TitledMessage({
  title,
  message,
}: {
  title: string
  message: string
}): ReactElement {
  return (
    <>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </>
  )
}
