import { FormikProvider, useFormik, type FormikValues } from 'formik'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { Schema } from 'yup'
import { usePorts, useServices } from '@/hooks/app_context'
import { useEditDenial } from '@/hooks/use_access'
import { useRootNavigation } from '../../navigation/routes'
import { Button } from '../button'
import { DeleteButton, type Deletion } from '../delete_button'
import { getErrorMessage } from '../feedback/error_messages'
import { useShowToast } from '../feedback/toast'
import { Notice } from '../notice'
import { ReadOnlyNotice } from '../read_only_notice'
import { CloseButton } from '../screen/header'
import { Screen } from '../screen/screen'
import { useDiscardGuard } from './use_discard_guard'
import { FormReadOnlyContext } from './use_form_field'

const INVALID_FORM_MESSAGE = 'Check the fields marked in red.'

interface FormScreenProps<Values, Result> {
  title: string
  saveLabel: string
  /** The toast after a successful save. */
  savedMessage?: string
  /** The pet that the form edits a record of. */
  petId?: string
  /** Pass true for a form that edits device settings, which a read-only vault does not lock. */
  isDeviceSetting?: boolean
  initialValues: Values
  schema: Schema
  /** Offers to delete the record that the form edits. */
  deletion?: Deletion
  /** A rejection keeps the form open with its values. */
  onSave(values: Values): Promise<Result>
  /** Leaves the form. Defaults to going back. */
  onSaved?(result: Result): void
  /** Returns the user's text for a rejection of `onSave`. */
  describeError?(error: unknown): string
  children: ReactNode
}

export function FormScreen<Values extends FormikValues, Result>({
  title,
  saveLabel,
  savedMessage = 'Saved',
  petId,
  isDeviceSetting = false,
  initialValues,
  schema,
  deletion,
  onSave,
  onSaved,
  describeError = getErrorMessage,
  children,
}: FormScreenProps<Values, Result>): ReactElement {
  const { haptics } = usePorts()
  const { reportError } = useServices()
  const navigation = useRootNavigation()
  const showToast = useShowToast()
  const isReadOnly = useEditDenial(petId) !== undefined && !isDeviceSetting
  const [saveError, setSaveError] = useState<string>()
  // `formik.isSubmitting` is state, which a second tap in the same frame does not see.
  const isSavingRef = useRef(false)
  const formik = useFormik({ initialValues, validationSchema: schema, onSubmit: saveValues })
  const { discardDialog, disableGuard } = useDiscardGuard(formik.dirty)

  async function saveValues(values: Values): Promise<void> {
    if (isSavingRef.current) return
    isSavingRef.current = true
    setSaveError(undefined)
    try {
      const result = await onSave(values)
      haptics.playFeedback('success')
      showToast(savedMessage)
      leaveForm(onSaved && (() => onSaved(result)))
    } catch (error) {
      isSavingRef.current = false
      reportError(error)
      haptics.playFeedback('error')
      setSaveError(describeError(error))
    }
  }

  function leaveForm(navigateAway: () => void = navigation.goBack): void {
    disableGuard()
    navigateAway()
  }

  const errorMessage = formik.submitCount > 0 && !formik.isValid ? INVALID_FORM_MESSAGE : saveError
  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={saveLabel} isBusy={formik.isSubmitting} onPress={formik.handleSubmit} />
    </>
  )

  return (
    <Screen title={title} leading={<CloseButton />} petId={petId} footer={!isReadOnly && footer}>
      {isReadOnly && <ReadOnlyNotice petId={petId} />}
      <FormikProvider value={formik}>
        <FormReadOnlyContext value={isReadOnly}>{children}</FormReadOnlyContext>
      </FormikProvider>
      {deletion && !isReadOnly && <DeleteButton {...deletion} onDeleted={() => leaveForm()} />}
      {discardDialog}
    </Screen>
  )
}
