import * as yup from 'yup'
import type { CalendarDate } from '../calendar/calendar_date'

const MAX_LINE_LENGTH = 200
const MAX_NOTE_LENGTH = 10_000

export function createTextSchema(maxLength: number): yup.StringSchema {
  return yup
    .string()
    .trim()
    .test(
      'maxLength',
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
      // Counts code points, because `length` counts an emoji twice.
      (text = '') => [...text].length <= maxLength,
    )
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH)
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)

export function createPastDateSchema(today: CalendarDate): yup.StringSchema {
  return yup
    .string()
    .test('notFuture', "This date can't be in the future.", (date) => !date || date <= today)
}
