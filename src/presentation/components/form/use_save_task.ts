import { useRef, useState } from 'react'
import { usePorts, useServices } from '@/hooks/app_context'
import { getErrorMessage } from '../feedback/error_messages'

interface SaveTask {
  isSaving: boolean
  /** The user's text for the last failure. */
  saveError: string | undefined
  /** Never rejects. After the first call it ignores further ones, unless `save` has rejected. */
  runSave(save: () => Promise<void>): Promise<void>
}

export function useSaveTask(describeError: (error: unknown) => string = getErrorMessage): SaveTask {
  const { haptics } = usePorts()
  const { reportError } = useServices()
  const [isSaving, setIsSaving] = useState(false)
  const [saveError, setSaveError] = useState<string>()
  // A second tap in the same frame does not see the `isSaving` state.
  const isSavingRef = useRef(false)

  async function runSave(save: () => Promise<void>): Promise<void> {
    if (isSavingRef.current) return
    isSavingRef.current = true
    setIsSaving(true)
    setSaveError(undefined)
    try {
      await save()
      haptics.playFeedback('success')
    } catch (error) {
      isSavingRef.current = false
      setIsSaving(false)
      setSaveError(describeError(error))
      reportError(error)
      haptics.playFeedback('error')
    }
  }

  return { isSaving, saveError, runSave }
}
