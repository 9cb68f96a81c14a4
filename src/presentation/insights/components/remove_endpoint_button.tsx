import { useFormikContext } from 'formik'
import Trash from 'lucide-react-native/icons/trash-2'
import { useEffect, useState, type ReactElement } from 'react'
import { usePorts, useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useShowToast } from '../../components/feedback/toast'
import { useRunTask } from '../../components/feedback/use_run_task'
import { ConfirmDialog } from '../../components/overlays/confirm_dialog'
import { useRootNavigation } from '../../navigation/routes'

export function RemoveEndpointButton(): ReactElement {
  const { haptics } = usePorts()
  const { insights } = useServices()
  const { resetForm } = useFormikContext()
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const showToast = useShowToast()
  const [step, setStep] = useState<'idle' | 'confirming' | 'removed'>('idle')

  // Leaves after the reset form has rendered, or the discard guard would ask about the edits.
  useEffect(() => {
    if (step === 'removed') navigation.goBack()
  }, [step, navigation])

  async function removeEndpoint(): Promise<void> {
    setStep('idle')
    await insights.removeEndpoint()
    haptics.playFeedback('warning')
    showToast('AI service removed')
    resetForm()
    setStep('removed')
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={Trash}
        label="Delete AI service"
        onPress={() => setStep('confirming')}
      />
      {step === 'confirming' && (
        <ConfirmDialog
          isDestructive
          icon={Trash}
          title="Delete AI service?"
          message="Its address, key and insights are erased from this phone."
          confirmLabel="Delete"
          onConfirm={() => runTask(removeEndpoint, "Couldn't delete it. Please try again.")}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  )
}
