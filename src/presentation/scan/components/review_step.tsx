import { useCallback, useRef, useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import {
  createReview,
  getIncludedItems,
  getUnresolvedFields,
  replaceItem,
  selectPet,
} from '@/domain/scan/review/review'
import { isUnresolved } from '@/domain/scan/review/review_field'
import type { ReviewItem } from '@/domain/scan/review/review_item'
import { getDocumentDetails } from '@/domain/scan/review/review_summary'
import type { ScanResult } from '@/domain/scan/scan_result'
import { usePorts } from '@/hooks/app_context'
import { useReviewContext } from '@/hooks/use_review_context'
import type { Staging } from '@/hooks/use_staging_area'
import { usePet } from '@/hooks/use_vault'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { Text } from '../../components/text'
import { describeUnresolvedFields } from '../review_texts'
import { useSaveScan } from '../use_save_scan'
import { ManualEntryButton } from './manual_entry_button'
import { PetMatchCard } from './pet_match_card'
import { ReviewItemCard } from './review_item_card'
import { ReviewSummary } from './review_summary'

interface ReviewStepProps {
  staging: Staging
  result: ScanResult
}

export function ReviewStep({
  staging,
  result: { pages, parsedScan },
}: ReviewStepProps): ReactElement {
  const { haptics } = usePorts()
  const context = useReviewContext()
  const [review, setReview] = useState(() => createReview(parsedScan, context))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const { saveScan, isSaving, saveError, discardDialog } = useSaveScan(staging, pages)
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const firstUnresolvedRef = useRef<View>(null)
  const updateItem = useCallback(
    (item: ReviewItem) => setReview((current) => replaceItem(current, item)),
    [],
  )

  const pet = usePet(review.petId)
  const includedItems = getIncludedItems(review)
  const unresolvedCount = getUnresolvedFields(review).length
  const firstUnresolvedItem = includedItems.find(({ fields }) => fields.some(isUnresolved))
  const validationError = pet
    ? unresolvedCount > 0 && `${describeUnresolvedFields(unresolvedCount)} first.`
    : 'Choose a pet first.'
  const errorMessage = hasSubmitted && (validationError || saveError)

  function scrollToFirstError(): void {
    if (!pet || !contentRef.current) return scrollRef.current?.scrollTo({ y: 0 })
    firstUnresolvedRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    )
  }

  function confirmReview(): void {
    Keyboard.dismiss()
    setHasSubmitted(true)
    if (pet && !validationError) return void saveScan({ ...review, petId: pet.id })
    haptics.playFeedback('warning')
    scrollToFirstError()
  }

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={includedItems.length > 0 ? 'Confirm and save' : 'Save to Docs only'}
        isBusy={isSaving}
        onPress={confirmReview}
      />
    </>
  )

  return (
    <Screen
      title="Review scan"
      leading={<CloseButton />}
      petId={pet?.id}
      scrollRef={scrollRef}
      footer={footer}
    >
      <View ref={contentRef} collapsable={false} style={{ gap: SPACING.md }}>
        <ReviewSummary review={review} pages={pages} />
        <PetMatchCard
          match={parsedScan.pet}
          selectedPetId={pet?.id}
          onSelect={(petId) => setReview(selectPet(review, petId, context))}
        />
        {review.items.length === 0 && <ManualEntryButton petId={pet?.id} />}
        {review.items.map((item) => (
          <ReviewItemCard
            key={item.id}
            item={item}
            petId={pet?.id}
            pages={pages}
            unresolvedFieldRef={item === firstUnresolvedItem ? firstUnresolvedRef : undefined}
            onChange={updateItem}
          />
        ))}
        <Text variant="caption" align="center">
          The scan goes to Docs as “{getDocumentDetails(review).title}”.
          {includedItems.length > 0 && ' Always confirm dates with your vet.'}
        </Text>
      </View>
      {discardDialog}
    </Screen>
  )
}
