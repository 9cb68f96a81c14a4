import Receipt from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { formatCount } from '@/domain/common/text'
import { formatCost } from '@/domain/visits/cost'
import type { Visit } from '@/domain/visits/visit'
import { formatTotalCost } from '@/domain/visits/visit_summary'
import { usePorts } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { Card } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'

/** Totals the latest year that has a visit. `visits` must not be empty. */
export function YearCostCard({ visits }: { visits: readonly Visit[] }): ReactElement {
  const { currencyCode } = usePorts().locale
  const { locale } = useDisplayContext()
  const year = String(Math.max(...visits.map(({ date }) => Number(date.slice(0, 4)))))
  const yearVisits = visits.filter(({ date }) => date.startsWith(year))
  return (
    <Card accessible>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="display">
            {formatTotalCost(yearVisits, locale) || formatCost(0, currencyCode, locale)}
          </Text>
          <Text variant="caption">{`Spent in ${year} · ${formatCount(yearVisits.length, 'visit')}`}</Text>
        </Column>
        <IconCircle icon={Receipt} tone="visit" size={48} />
      </Row>
    </Card>
  )
}
