import Check from 'lucide-react-native/icons/check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, Ref } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { isUnresolved, type FieldName, type ReviewField } from '@/domain/scan/review/review_field'
import { getValue, type ReviewItem } from '@/domain/scan/review/review_item'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { getExpiryOptions } from '@/domain/vaccines/expiry_options'
import { useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { ChipGroup } from '../../components/chip_group'
import { FieldFrame } from '../../components/form/field_frame'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { getFieldLabel, QUESTION_TEXTS } from '../review_texts'
import { DateReadings } from './date_readings'
import { PhotoCrop } from './photo_crop'
import { ReviewInput } from './review_input'

const MIN_PAIRED_WIDTH = 150
const FULL_WIDTH_FIELDS: readonly FieldName[] = ['name', 'reason', 'instructions']

interface ReviewFieldViewProps {
  ref?: Ref<View>
  item: ReviewItem
  field: ReviewField
  pages: readonly ScannedPage[]
  onAnswer(value: string): void
}

/** A plain input, or a highlighted question with its part of the photo. */
export function ReviewFieldView({
  ref,
  item,
  field,
  pages,
  onAnswer,
}: ReviewFieldViewProps): ReactElement {
  const { tones } = useTheme()
  const { fontScale } = useWindowDimensions()
  const label = getFieldLabel(item, field.name)
  // An open question already says that its empty field needs a value.
  const error = field.value || field.isAnswered ? field.error : undefined
  const inputProps = { label, field, onAnswer }

  if (!field.question) {
    const flexBasis = FULL_WIDTH_FIELDS.includes(field.name) ? '100%' : MIN_PAIRED_WIDTH * fontScale
    return (
      <View ref={ref} collapsable={false} style={[styles.plainField, { flexBasis }]}>
        <FieldFrame label={label} error={field.error}>
          <ReviewInput {...inputProps} isInvalid={field.error !== undefined} />
        </FieldFrame>
      </View>
    )
  }

  const isOpen = isUnresolved(field)
  const tone = isOpen ? 'warning' : 'success'
  const Icon = isOpen ? TriangleAlert : Check
  const givenOn = getValue(item, 'givenOn')
  const isMissingExpiry = field.name === 'expiresOn' && field.question === 'missing'
  return (
    <View ref={ref} style={[styles.question, { backgroundColor: tones[tone].background }]}>
      <Row gap="sm">
        <Icon size={16} color={tones[tone].foreground} />
        <Text variant="label" tone={tone}>
          {label}: {isOpen ? QUESTION_TEXTS[field.question] : 'checked'}
        </Text>
      </Row>
      {field.source && <PhotoCrop label={label} pages={pages} source={field.source} />}
      {field.readings ? (
        <DateReadings {...inputProps} />
      ) : (
        <ReviewInput {...inputProps} isInvalid={error !== undefined} />
      )}
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {isMissingExpiry && givenOn !== '' && (
        <ChipGroup
          label="Valid for"
          options={getExpiryOptions(givenOn)}
          value={field.value}
          onChange={onAnswer}
        />
      )}
      {field.name === 'expiresOn' && field.isOptional && field.value === '' && !field.readings && (
        <Text variant="caption" tone={tone}>
          Without an expiry, there is no reminder.
        </Text>
      )}
      {!field.isAnswered && !field.readings && <QuickAnswers {...inputProps} />}
    </View>
  )
}

interface QuickAnswersProps extends Pick<ReviewFieldViewProps, 'field' | 'onAnswer'> {
  label: string
}

function QuickAnswers({ label, field, onAnswer }: QuickAnswersProps): ReactElement | null {
  const isConfirmable = field.value !== '' && field.error === undefined
  const clearLabel = field.name === 'expiresOn' ? 'No expiry' : 'Leave empty'
  if (!isConfirmable && !field.isOptional) return null
  return (
    <Row canWrap gap="sm">
      {isConfirmable && (
        <Button
          isCompact
          icon={Check}
          label="Looks right"
          accessibilityLabel={`Looks right: ${label}`}
          onPress={() => onAnswer(field.value)}
          style={styles.answer}
        />
      )}
      {field.isOptional && (
        <Button
          isCompact
          variant="outline"
          label={clearLabel}
          accessibilityLabel={`${clearLabel}: ${label}`}
          onPress={() => onAnswer('')}
          style={styles.answer}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  plainField: { flexGrow: 1, flexShrink: 1 },
  question: { width: '100%', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.input },
  answer: { flexGrow: 1 },
})
