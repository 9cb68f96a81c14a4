import { useState, type ReactElement } from 'react'
import { endpointSchema } from '@/domain/insights/insights_endpoint'
import { useServices } from '@/hooks/app_context'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { TextField } from '../../components/form/text_field'
import { Notice } from '../../components/notice'
import { KeyField } from '../components/key_field'

export function EndpointFormPage(): ReactElement {
  const { insights } = useServices()
  const [endpoint] = useState(() => insights.store.getState().endpoint)
  return (
    <FormScreen
      isDeviceSetting
      title="AI service"
      saveLabel="Save service"
      initialValues={{ address: '', model: '', ...endpoint, key: '' }}
      schema={endpointSchema}
      deletion={
        endpoint && {
          label: 'Delete AI service',
          message: 'Its address, key and insights are erased from this phone.',
          onDelete: insights.removeEndpoint,
        }
      }
      onSave={insights.saveEndpoint}
    >
      <Notice message="Patterns works without AI. For more insights, add any OpenAI-compatible service. You'll see what would be sent before it gets anything." />
      <Card>
        <TextField
          name="address"
          label="Address"
          placeholder="https://ai.example.com/v1"
          hint="Your service may call this the base URL."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
        />
        <TextField
          name="model"
          label="Model"
          hint="Exactly as your service lists it."
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
        />
        <KeyField />
      </Card>
    </FormScreen>
  )
}
