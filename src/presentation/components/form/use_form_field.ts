import { useField, useFormikContext } from 'formik'
import { createContext, use } from 'react'

export const FormReadOnlyContext = createContext(false)

interface FormField<Value> {
  value: Value
  /** Defined only after the user has left the field or pressed Save. */
  error: string | undefined
  isReadOnly: boolean
  setValue(value: Value): void
  markTouched(): void
}

export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { error, touched }, helpers] = useField<Value>(name)
  const { submitCount } = useFormikContext()
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    isReadOnly: use(FormReadOnlyContext),
    setValue: (nextValue) => void helpers.setValue(nextValue),
    // Validating here would use the values from before a `setValue` in the same event.
    markTouched: () => void helpers.setTouched(true, false),
  }
}
