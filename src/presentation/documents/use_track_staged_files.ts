import { useFormikContext } from 'formik'
import { useEffect } from 'react'
import type { Staging } from '@/hooks/use_staging_area'

/** Makes staged files count as an edit of the enclosing form, so that leaving it asks first. */
export function useTrackStagedFiles({ isEmpty }: Staging): void {
  const { setFieldValue } = useFormikContext()
  useEffect(() => {
    // Formik deletes a key that is set to undefined, which restores the initial values.
    void setFieldValue('hasStagedFiles', isEmpty ? undefined : true, false)
  }, [isEmpty, setFieldValue])
}
