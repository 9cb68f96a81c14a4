import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { describeRecordCounts, type BackupSummary } from '@/domain/backup/backup_summary'
import { joinDetails } from '@/domain/common/text'
import { RowCard } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { PetAvatar } from '../../components/pet_avatar'
import { Section } from '../../components/section'

export function BackupContentsSection({ summary }: { summary: BackupSummary }): ReactElement {
  const { pets, householdRecords } = summary
  const householdDetails = joinDetails([
    describeRecordCounts(householdRecords),
    householdRecords.some(({ type }) => type === 'ownerContact') && 'Owner contact',
  ])
  return (
    <Section title="In this backup">
      <RowCard>
        {pets.map(({ pet, records }) => (
          <ListRow
            key={pet.id}
            leading={<PetAvatar pet={pet} size={40} />}
            title={pet.name}
            subtitle={joinDetails([
              pet.deletedAt !== undefined && 'In Recently deleted',
              describeRecordCounts(records) || 'Profile only',
            ])}
          />
        ))}
        <ListRow
          leading={<IconCircle icon={House} tone="info" />}
          title="Household"
          subtitle={householdDetails || 'No vets or contacts'}
        />
      </RowCard>
    </Section>
  )
}
