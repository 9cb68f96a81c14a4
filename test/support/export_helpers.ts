import { strFromU8 } from 'fflate'
import { unescape } from 'html-escaper'
import { getPetHistory } from '@/domain/export/pet_history'
import { TODAY } from '../fakes/device_fakes'
import { buildIndex, buildPet } from './builders'
import { readSharedBytes } from './shared_file'

export const CONTEXT = { today: TODAY, locale: 'en-US', regionCode: 'US', weightUnit: 'kg' }

export function buildHistory(records = [], petFields = {}) {
  const pet = buildPet(petFields)
  return getPetHistory(buildIndex([pet, ...records]), pet, TODAY)
}

/** Returns the text of a page's body, with one space in place of each run of tags and whitespace. */
export function extractBodyText(html) {
  const body = html.slice(html.indexOf('<body>'))
  return unescape(body.replace(/(<[^>]*>|\s)+/g, ' '))
}

export function readSharedPdfText(ports) {
  return extractBodyText(strFromU8(readSharedBytes(ports)))
}
