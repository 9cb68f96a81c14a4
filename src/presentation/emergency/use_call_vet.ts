import { formatPhoneNumber } from '@/domain/contacts/phone_number'
import type { Vet } from '@/domain/contacts/vet'
import { usePorts } from '@/hooks/app_context'
import { useRunTask } from '../components/feedback/use_run_task'

export function useCallVet(): (vet: Vet) => void {
  const { linker, locale } = usePorts()
  const runTask = useRunTask()
  return ({ phone }) =>
    runTask(
      () => linker.openDialer(phone),
      `The call didn't start. The number is ${formatPhoneNumber(phone, locale.regionCode)}.`,
    )
}
