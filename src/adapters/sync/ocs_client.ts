import { strFromU8 } from 'fflate'
import type { HttpResponse } from '../http/fetch_with_timeout'
import { assertServerAvailable, type SendRequest } from './http_client'

interface OcsRequest {
  method: 'GET' | 'POST' | 'DELETE'
  url: string
  parameters?: Record<string, string>
}

/** `data` is undefined when the server answers, but not as an OCS API. */
export async function sendOcsRequest<Data>(
  sendRequest: SendRequest,
  { method, url, parameters }: OcsRequest,
): Promise<HttpResponse & { data?: Data }> {
  const isPost = method === 'POST'
  const query = new URLSearchParams({ format: 'json', ...(isPost ? {} : parameters) })
  const response = await sendRequest({
    method,
    url: `${url}?${query}`,
    headers: {
      'OCS-APIRequest': 'true',
      Accept: 'application/json',
      ...(isPost && { 'Content-Type': 'application/x-www-form-urlencoded' }),
    },
    body: isPost ? new URLSearchParams(parameters).toString() : undefined,
  })
  assertServerAvailable(response)
  try {
    return { ...response, data: JSON.parse(strFromU8(response.body)).ocs.data }
  } catch {
    return response
  }
}
