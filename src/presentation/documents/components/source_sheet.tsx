import type { ReactElement } from 'react'
import { IconCircle } from '../../components/icon_circle'
import { OptionSheet } from '../../components/overlays/option_sheet'
import type { SheetProps } from '../../components/overlays/sheet'
import type { FileSource } from '../use_file_sources'

export function SourceSheet({
  sources,
  ...sheetProps
}: SheetProps & { sources: readonly FileSource[] }): ReactElement {
  const options = sources.map(({ icon, tone, ...action }) => ({
    ...action,
    leading: <IconCircle icon={icon} tone={tone} />,
  }))
  return <OptionSheet {...sheetProps} options={options} />
}
