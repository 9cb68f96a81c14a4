import type { ReactElement, Ref } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { FieldName, ReviewField } from '@/domain/scan/review/review_field'
import { getValue, type ReviewItem } from '@/domain/scan/review/review_item'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { FieldFrame, MIN_PAIRED_FIELD_WIDTH } from '../../components/form/field_frame'
import { getFieldLabel } from '../review_texts'
import { QuestionPanel } from './question_panel'
import { ReviewInput } from './review_input'

const FULL_WIDTH_FIELDS: readonly FieldName[] = ['name', 'reason', 'dose', 'instructions']

interface ReviewFieldViewProps {
  ref?: Ref<View>
  item: ReviewItem
  field: ReviewField
  pages: readonly ScannedPage[]
  onAnswer(value: string): void
}

/** A plain input, which can share its row with another, or a question that fills the row. */
export function ReviewFieldView({
  ref,
  item,
  field,
  pages,
  onAnswer,
}: ReviewFieldViewProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  const { name, question, error } = field
  const editorProps = { label: getFieldLabel(item, name), field, onAnswer }
  const flexBasis =
    question || FULL_WIDTH_FIELDS.includes(name) ? '100%' : MIN_PAIRED_FIELD_WIDTH * fontScale
  return (
    <View ref={ref} collapsable={false} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      {question ? (
        <QuestionPanel
          {...editorProps}
          question={question}
          pages={pages}
          givenOn={getValue(item, 'givenOn')}
        />
      ) : (
        <FieldFrame label={editorProps.label} error={error}>
          <ReviewInput {...editorProps} isInvalid={error !== undefined} />
        </FieldFrame>
      )}
    </View>
  )
}
