import CircleCheck from 'lucide-react-native/icons/circle-check'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import {
  describeRecordCounts,
  hasChanges,
  type RestorePreview,
} from '@/domain/backup/backup_summary'
import { formatCount } from '@/domain/common/text'
import type { StoredRecord } from '@/domain/vault/vault_record'
import { RowCard } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { RECORD_ICONS } from '../../components/record_icons'
import { Section } from '../../components/section'
import { SwitchRow } from '../../components/switch_row'

const CHANGE_ROWS = [
  { kind: 'added', title: 'Will be added', icon: Plus, tone: 'success' },
  { kind: 'updated', title: 'Will be updated', icon: RefreshCw, tone: 'info' },
  { kind: 'removed', title: 'Will be deleted, as in the backup', icon: Trash, tone: 'danger' },
] as const

interface RestoreChangesSectionProps {
  preview: RestorePreview
  includesDeleted: boolean
  onChangeIncludesDeleted(includesDeleted: boolean): void
}

export function RestoreChangesSection({
  preview,
  includesDeleted,
  onChangeIncludesDeleted,
}: RestoreChangesSectionProps): ReactElement {
  const hasDeleted = preview.deletedSince.length > 0
  return (
    <Section title="On this phone">
      <RowCard>
        {CHANGE_ROWS.filter(({ kind }) => preview[kind].length > 0).map(
          ({ kind, title, ...iconStyle }) => (
            <ListRow
              key={kind}
              leading={<IconCircle {...iconStyle} />}
              title={title}
              subtitle={describeChange(preview[kind])}
            />
          ),
        )}
        {preview.recoveredFileCount > 0 && (
          <ListRow
            leading={<IconCircle {...RECORD_ICONS.document} />}
            title="Will be recovered"
            subtitle={formatCount(preview.recoveredFileCount, 'missing file')}
          />
        )}
        {!hasChanges(preview) && (
          <ListRow
            leading={<IconCircle icon={CircleCheck} tone="success" />}
            title="Already up to date"
            subtitle="Nothing in this backup is newer than what you have."
          />
        )}
        {hasDeleted && (
          <SwitchRow
            leading={<IconCircle icon={RotateCcw} tone="document" />}
            title="Bring back what was deleted since"
            subtitle={describeChange(preview.deletedSince)}
            value={includesDeleted}
            onChange={onChangeIncludesDeleted}
          />
        )}
      </RowCard>
    </Section>
  )
}

function describeChange(records: readonly StoredRecord[]): string {
  return describeRecordCounts(records) || 'Reminder or household details'
}
