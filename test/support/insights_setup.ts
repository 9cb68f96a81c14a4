import { addDays } from '@/domain/calendar/calendar_date'
import { TODAY } from '../fakes/device_fakes'
import { buildCat, buildMedication, buildWeight } from './builders'
import { flushPromises, launchServices } from './launch_services'

export const ENDPOINT = {
  address: 'https://ai.example.com/v1/chat/completions',
  model: 'example-model',
  key: 'example-key',
}

/** `series` is in grams, oldest first, and ends today. The ids are `weight-at-0` and so on. */
export function buildWeightSeries(series, intervalDays, petId = 'moss') {
  return series.map((grams, index) =>
    buildWeight({
      id: `weight-at-${index}`,
      petId,
      grams,
      date: addDays(TODAY, (index + 1 - series.length) * intervalDays),
    }),
  )
}

/** A cat that has lost 7% of her weight, with a medication that the fake client remarks on. */
export function buildWeightLossRecords() {
  return [
    buildCat({ sex: 'female', birthDate: '2014-08-09' }),
    ...buildWeightSeries([4680, 4500, 4350], 100),
    buildMedication({ id: 'methimazole', petId: 'moss', name: 'Methimazole' }),
  ]
}

/** Starts the services of a user who has saved and approved `endpoint`. */
export async function launchWithEndpoint({ endpoint = ENDPOINT, ...options } = {}) {
  const services = await launchServices({ records: buildWeightLossRecords(), ...options })
  await services.insights.saveEndpoint(endpoint)
  await services.insights.optIn(endpoint.address)
  await flushPromises()
  return services
}
