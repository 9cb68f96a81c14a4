import type { ReactElement } from 'react'
import type { Destination } from '../navigation/destinations'
import { useRootNavigation } from '../navigation/routes'
import { IconCircle, type IconStyle } from './icon_circle'
import { ListRow } from './list_row'

interface LinkRowProps extends IconStyle {
  title: string
  subtitle?: string
  destination: Destination
}

/** A row that opens another screen. */
export function LinkRow({ icon, tone, title, subtitle, destination }: LinkRowProps): ReactElement {
  const navigation = useRootNavigation()
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(...destination)}
    />
  )
}
