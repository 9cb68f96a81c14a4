import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { normalizeAddress, type EndpointFormValues } from '@/domain/insights/insights_endpoint'
import { useServices } from '@/hooks/app_context'
import { useAsyncValue } from '@/hooks/use_async_value'
import { useInsightsState } from '@/hooks/use_insights'
import { TextField } from '../../components/form/text_field'

const HINTS = {
  absent: "Kept in this phone's secure storage. Leave it empty if your service needs none.",
  kept: 'A key is saved. Leave this empty to keep it.',
  discarded: 'The saved key is never sent to a different address. Enter the key for this one.',
}

/** Never shows the stored key. Its hint says what saving will do to that key. */
export function KeyField(): ReactElement {
  const { endpoint } = useInsightsState()
  const { values } = useFormikContext<EndpointFormValues>()
  const hasStoredKey = useAsyncValue(useServices().insights.hasStoredKey)

  function getStoredKeyState(): keyof typeof HINTS {
    if (hasStoredKey.status !== 'loaded' || !hasStoredKey.value) return 'absent'
    return normalizeAddress(values.address) === endpoint?.address ? 'kept' : 'discarded'
  }

  const storedKeyState = getStoredKeyState()
  return (
    <TextField
      secureTextEntry
      name="key"
      label="API key"
      hint={HINTS[storedKeyState]}
      placeholder={storedKeyState === 'kept' ? '••••••••••••' : undefined}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  )
}
