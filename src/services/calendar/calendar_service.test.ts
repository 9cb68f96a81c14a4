import { getVaccineStatus } from '@/domain/vaccines/vaccine'
import { launchServices } from '../../../test/support/launch_services'
import { setTimeZone } from '../../../test/support/time_zone'

it('keeps a vaccine due soon on the evening of its expiry in Los Angeles (F2)', async () => {
  setTimeZone('America/Los_Angeles')

  const { calendar } = await launchServices({ today: '2027-01-09', hour: 20 })

  expect(getVaccineStatus({ expiresOn: '2027-01-09' }, calendar.store.getState(), 30)).toBe(
    'dueSoon',
  )
})
