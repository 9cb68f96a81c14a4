import { FormikProvider, useFormik, type FormikValues } from 'formik'
import type { ReactElement, ReactNode } from 'react'
import type { Schema } from 'yup'
import { useEditDenial } from '@/hooks/use_access'
import { useRootNavigation } from '../../navigation/routes'
import { Button } from '../button'
import { DeleteButton, type Deletion } from '../delete_button'
import { useShowToast } from '../feedback/toast'
import { Notice } from '../notice'
import { ReadOnlyNotice } from '../read_only_notice'
import { CloseButton } from '../screen/header'
import { Screen } from '../screen/screen'
import { useDiscardGuard } from './use_discard_guard'
import { FormReadOnlyContext } from './use_form_field'
import { useSaveTask } from './use_save_task'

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
  describeError,
  children,
}: FormScreenProps<Values, Result>): ReactElement {
  const navigation = useRootNavigation()
  const showToast = useShowToast()
  const isReadOnly = useEditDenial(petId) !== undefined && !isDeviceSetting
  const { isSaving, saveError, runSave } = useSaveTask(describeError)
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => runSave(() => saveValues(values)),
  })
  const { discardDialog, disableGuard } = useDiscardGuard(formik.dirty)

  async function saveValues(values: Values): Promise<void> {
    const result = await onSave(values)
    showToast(savedMessage)
    leaveForm(onSaved && (() => onSaved(result)))
  }

  function leaveForm(navigateAway: () => void = navigation.goBack): void {
    disableGuard()
    navigateAway()
  }

  const errorMessage = formik.submitCount > 0 && !formik.isValid ? INVALID_FORM_MESSAGE : saveError
  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={saveLabel} isBusy={isSaving} onPress={formik.handleSubmit} />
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
