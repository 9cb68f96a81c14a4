import Check from 'lucide-react-native/icons/check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { CalendarDate } from '@/domain/calendar/calendar_date'
import { isUnresolved, type FieldName, type Question } from '@/domain/scan/review/review_field'
import type { ScannedPage } from '@/domain/scan/scan_result'
import { getExpiryOptions } from '@/domain/vaccines/expiry_options'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { ChipGroup } from '../../components/chip_group'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { findAnswerHint, QUESTION_TEXTS } from '../review_texts'
import { DateReadings } from './date_readings'
import type { FieldEditorProps } from './field_date_prompt'
import { PhotoCrop } from './photo_crop'
import { ReviewInput } from './review_input'

const CLEAR_LABELS: Partial<Record<FieldName, string>> = {
  expiresOn: 'No expiry',
  endOn: 'No end date',
}

interface QuestionPanelProps extends FieldEditorProps {
  question: Question
  pages: readonly ScannedPage[]
  /** The date that a missing expiry can be counted from. Empty when there is none. */
  givenOn: CalendarDate
}

/** It stays mounted once answered, so that an input keeps its focus while the user types. */
export function QuestionPanel({
  question,
  pages,
  givenOn,
  ...editorProps
}: QuestionPanelProps): ReactElement {
  const { label, field, onAnswer } = editorProps
  const { tones } = useTheme()
  const hint = findAnswerHint(field, useDisplayContext())
  const needsAnswer = isUnresolved(field)
  const tone = needsAnswer ? 'warning' : 'success'
  const Icon = needsAnswer ? TriangleAlert : Check
  // An unanswered question already says that its empty field needs a value.
  const error = field.value || field.isAnswered ? field.error : undefined
  const offersDurations = field.name === 'expiresOn' && question === 'missing' && givenOn !== ''

  return (
    <Column gap="sm" style={[styles.panel, { backgroundColor: tones[tone].background }]}>
      <Row gap="sm">
        <Icon size={16} color={tones[tone].foreground} />
        <Text variant="label" tone={tone}>
          {label}: {needsAnswer ? QUESTION_TEXTS[question] : 'checked'}
        </Text>
      </Row>
      {field.source && <PhotoCrop label={label} pages={pages} source={field.source} />}
      {field.readings ? (
        <DateReadings {...editorProps} />
      ) : (
        <ReviewInput {...editorProps} isInvalid={error !== undefined} />
      )}
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {offersDurations && (
        <ChipGroup
          label="Valid for"
          options={getExpiryOptions(givenOn)}
          value={field.value}
          onChange={onAnswer}
        />
      )}
      {hint && (
        <Text variant="caption" tone={tone}>
          {hint}
        </Text>
      )}
      {!field.isAnswered && !field.readings && <QuickAnswers {...editorProps} />}
    </Column>
  )
}

function QuickAnswers({ label, field, onAnswer }: FieldEditorProps): ReactElement | null {
  const isConfirmable = field.value !== '' && field.error === undefined
  const clearLabel = CLEAR_LABELS[field.name] ?? 'Leave empty'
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
  panel: { padding: SPACING.md, borderRadius: RADII.input },
  answer: { flexGrow: 1 },
})
