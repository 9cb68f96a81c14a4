import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { countDays } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { formatCount, joinDetails } from '@/domain/common/text'
import type { Pet } from '@/domain/pets/pet'
import { countEarlierDoses, type LatestDose } from '@/domain/vaccines/latest_doses'
import { getVaccineStatus, VACCINE_STATUS_LABELS } from '@/domain/vaccines/vaccine'
import { findVet, getLeadTimes } from '@/domain/vault/household'
import { getPetRecords } from '@/domain/vault/vault_index'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVaultIndex } from '@/hooks/use_vault'
import { Badge } from '../../components/badge'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { RowContent } from '../../components/list_row'
import { Meter } from '../../components/meter'
import { RECORD_ICONS } from '../../components/record_icons'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { getRecordDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'

const STATUS_STYLES = {
  current: { icon: Check, tone: 'success', meterColor: 'successFill' },
  dueSoon: { icon: Clock, tone: 'warning', meterColor: 'warningFill' },
  expired: { icon: CircleAlert, tone: 'danger', meterColor: 'danger' },
} as const

export function VaccineCard({ pet, vaccine, title }: LatestDose & { pet: Pet }): ReactElement {
  const navigation = useRootNavigation()
  const index = useVaultIndex()
  const { today, locale } = useDisplayContext()
  const isEditable = useEditDenial(pet.id) === undefined
  const { givenOn, expiresOn } = vaccine
  const status = getVaccineStatus(vaccine, today, getLeadTimes(index).vaccine)
  const { meterColor, ...badgeStyle } = STATUS_STYLES[status]
  const earlierDoseCount = countEarlierDoses(
    vaccine,
    getPetRecords(index, pet.id, 'vaccine'),
    pet.species,
  )
  const hasCertificate = getPetRecords(index, pet.id, 'document').some(
    ({ id }) => id === vaccine.sourceDocId,
  )
  const details = joinDetails([
    hasCertificate && 'Certificate attached',
    earlierDoseCount > 0 && formatCount(earlierDoseCount, 'earlier dose'),
  ])

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate(...getRecordDestination(vaccine))}>
        <Column gap="sm">
          <RowContent
            leading={<IconCircle {...RECORD_ICONS.vaccine} />}
            title={title}
            subtitle={details || findVet(index, vaccine.vetId)?.name}
            trailing={expiresOn && <Badge {...badgeStyle} label={VACCINE_STATUS_LABELS[status]} />}
          />
          {expiresOn && (
            <Meter
              fraction={countDays(givenOn, today) / countDays(givenOn, expiresOn)}
              color={meterColor}
            />
          )}
          <Row canWrap justify="space-between">
            <Text variant="caption">Given {formatDate(givenOn, locale)} </Text>
            <Text variant="caption">
              {expiresOn
                ? `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresOn, locale)}`
                : 'No expiry recorded'}
            </Text>
          </Row>
        </Column>
      </Touchable>
      {isEditable && status !== 'current' && (
        <Button
          isCompact
          variant="tinted"
          label="Record new dose"
          accessibilityLabel={`Record new dose of ${title}`}
          onPress={() =>
            navigation.navigate('VaccineForm', { petId: pet.id, previousDoseId: vaccine.id })
          }
        />
      )}
    </Card>
  )
}
