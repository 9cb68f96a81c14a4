import CopyCheck from 'lucide-react-native/icons/copy-check'
import { memo, type ReactElement, type Ref } from 'react'
import { View } from 'react-native'
import { joinDetails } from '@/domain/common/text'
import { answerField, convertToDose } from '@/domain/scan/review/review'
import { isUnresolved } from '@/domain/scan/review/review_field'
import { getValue, type ReviewItem } from '@/domain/scan/review/review_item'
import { findStoredMatch, type StoredMatch } from '@/domain/scan/review/stored_matches'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { useReviewContext } from '@/hooks/use_review_context'
import { SPACING } from '@/theme/geometry'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { Notice } from '../../components/notice'
import { RECORD_ICONS } from '../../components/record_icons'
import { Row } from '../../components/stack'
import { SwitchRow } from '../../components/switch_row'
import { ITEM_LABELS } from '../review_texts'
import { ReviewFieldView } from './review_field_view'

const MATCH_LABELS: Record<StoredMatch, string> = {
  duplicate: 'Already in your records',
  similar: 'A similar record is already saved',
}

/** Cancels the padding of a row inside a card. */
const FLUSH_ROW_STYLE = { marginVertical: -SPACING.md }

interface ReviewItemCardProps {
  item: ReviewItem
  petId: string | undefined
  pages: readonly ScannedPage[]
  /** Receives the view of the item's first unresolved field. */
  unresolvedFieldRef?: Ref<View>
  onChange(item: ReviewItem): void
}

/** Memoized, so that a keystroke renders one card of a long scan. */
export const ReviewItemCard = memo(function ReviewItemCard({
  item,
  petId,
  pages,
  unresolvedFieldRef,
  onChange,
}: ReviewItemCardProps): ReactElement {
  const context = useReviewContext()
  const { kind, fields, isIncluded } = item
  const storedMatch = findStoredMatch(item, petId, context)
  const firstUnresolvedField = fields.find(isUnresolved)
  const name = getValue(item, 'name').trim()

  return (
    <Card>
      <View style={FLUSH_ROW_STYLE}>
        <SwitchRow
          leading={<IconCircle {...RECORD_ICONS[kind === 'reminder' ? 'customReminder' : kind]} />}
          title={name || ITEM_LABELS[kind]}
          subtitle={joinDetails([name && ITEM_LABELS[kind], isIncluded ? 'Included' : 'Left out'])}
          value={isIncluded}
          onChange={() => onChange({ ...item, isIncluded: !isIncluded })}
        />
      </View>
      {storedMatch && (
        <Row>
          <Badge
            icon={CopyCheck}
            tone={isIncluded ? 'warning' : 'info'}
            label={MATCH_LABELS[storedMatch]}
          />
        </Row>
      )}
      {isIncluded && (
        <Row canWrap gap="md" align="flex-start">
          {fields.map((field) => (
            <ReviewFieldView
              key={field.name}
              ref={field === firstUnresolvedField ? unresolvedFieldRef : undefined}
              item={item}
              field={field}
              pages={pages}
              onAnswer={(value) => onChange(answerField(item, field.name, value, context))}
            />
          ))}
        </Row>
      )}
      {isIncluded && kind === 'visit' && (
        <View style={FLUSH_ROW_STYLE}>
          <SwitchRow
            title="Counts as the annual exam"
            subtitle="The next one is due a year later"
            value={item.isExam}
            onChange={(isExam) => onChange({ ...item, isExam })}
          />
        </View>
      )}
      {isIncluded && kind === 'reminder' && (
        <Notice
          message="We found a due date but no dose, so this only sets a reminder."
          actions={[
            { label: 'Add the date given', onPress: () => onChange(convertToDose(item, context)) },
          ]}
        />
      )}
    </Card>
  )
})
