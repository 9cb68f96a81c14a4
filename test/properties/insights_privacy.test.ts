import fc from 'fast-check'
import { createInsightsAdapters } from '@/adapters/insights/insights_adapters'
import { OWNER_CONTACT_ID } from '@/domain/contacts/owner_contact'
import { buildMedication, buildPet, buildVaccine, buildVet, buildVisit } from '../support/builders'
import { startChatServer } from '../support/chat_server'
import { launchWithEndpoint } from '../support/insights_setup'
import { createSeededPorts } from '../support/launch_services'

function createStringArbitrary(alphabet, minLength, maxLength = minLength) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength })
}

// "Zq" occurs in no fixed part of a request, so finding a name there is always a leak.
const latinWord = createStringArbitrary('abeiklnorsuéñüçø', 1, 8).map((text) => `Zq${text}`)
const name = fc.oneof(
  fc
    .tuple(latinWord, fc.constantFrom(' ', '-', " O'"), latinWord)
    .map(([first, separator, last]) => ({ value: first + separator + last, parts: [first, last] })),
  ...[
    [createStringArbitrary('мурзикаёй', 3, 7), ' '],
    [createStringArbitrary('山田太郎佐藤花子', 2), ''],
    [createStringArbitrary('김민수보리', 2), ''],
    [createStringArbitrary('สมชายใจดี', 4, 6), ''],
  ].map(([word, separator]) =>
    fc.tuple(word, word).map((parts) => ({ value: parts.join(separator), parts })),
  ),
)

function createNumberArbitrary(prefix, digitCount) {
  return createStringArbitrary('0123456789', digitCount).map((digits) => ({
    value: prefix + digits,
    parts: [digits, digits.slice(-5)],
  }))
}

const household = fc.record({
  petName: name,
  otherPetName: name,
  deletedPetName: name,
  ownerName: name,
  backupName: name,
  memberName: name,
  vetName: name,
  clinic: name,
  insurer: name,
  ownerPhone: createNumberArbitrary('+1', 10),
  vetPhone: createNumberArbitrary('+44', 10),
  microchipNo: createNumberArbitrary('', 15),
  policyNo: createNumberArbitrary('ZQ-', 6),
  email: fc
    .tuple(latinWord, latinWord)
    .map(([user, host]) => ({ value: `${user}@${host}.example`, parts: [] })),
})

const removeAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
const toFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))

const typingStyle = fc.record({
  transform: fc.constantFrom(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.normalize('NFD'),
    removeAccents,
    toFullWidth,
  ),
  digitSeparator: fc.constantFrom('', ' ', '-', '.', ' / ', '\u2013', '\u00a0'),
  template: fc.constantFrom('_', "_'s limp", 'saw _’s', '(_)', 'Limp,_.', '#_', '耳炎_の診察'),
})

function typeValue(text, { transform, digitSeparator, template }) {
  return template.replace('_', transform(text.replace(/\d{3}(?=\d)/g, `$&${digitSeparator}`)))
}

function buildVault(identifiers, style) {
  const values = Object.fromEntries(
    Object.entries(identifiers).map(([key, { value }]) => [key, value]),
  )
  const texts = Object.values(identifiers).flatMap(({ value, parts }) =>
    [value, ...parts].map((text) => typeValue(text, style)),
  )
  const { microchipNo, policyNo, insurer, clinic, backupName } = values
  const metadata = { updatedAt: 1, revisionId: 'revision' }
  const contact = { name: values.ownerName, phone: values.ownerPhone, backupName }
  return [
    buildPet({ name: values.petName, microchipNo, policyNo, insurer }),
    buildPet({ id: 'other-pet', name: values.otherPetName }),
    buildPet({ id: 'deleted-pet', name: values.deletedPetName, deletedAt: 1 }),
    buildVet({ name: values.vetName, clinic, phone: values.vetPhone }),
    { ...metadata, ...contact, id: OWNER_CONTACT_ID, type: 'ownerContact' },
    {
      ...metadata,
      id: 'member-1',
      type: 'member',
      role: 'member',
      displayLabel: values.memberName,
    },
    ...texts.flatMap((text) => [
      buildVisit({ reason: text, notes: text }),
      buildVaccine({ name: text, lotNo: text, expiresOn: undefined }),
      buildMedication({ name: text, instructions: text }),
    ]),
  ]
}

/** Keeps only letters and digits, so that no way of typing a value hides it from the search. */
function canonicalizeText(text) {
  return removeAccents(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\s!-/:-@[-`\u2013]/g, '')
}

async function captureRequestBody(server, records) {
  const fakePorts = await createSeededPorts({ records })
  const ports = { ...fakePorts, ...createInsightsAdapters(fakePorts) }
  const endpoint = { address: server.address, model: 'small', key: '' }
  const { insights, launcher } = await launchWithEndpoint({ ports, endpoint })
  await insights.refreshInsights('biscuit')
  launcher.stop()
  return server.requests.pop().body
}

let server
beforeAll(async () => (server = await startChatServer()))
afterAll(() => server.close())

it('sends no identifying value of a vault, however it was typed into a record', async () => {
  const property = fc.asyncProperty(household, typingStyle, async (identifiers, style) => {
    const records = buildVault(identifiers, style)

    const body = canonicalizeText(await captureRequestBody(server, records))

    const values = Object.values(identifiers).flatMap(({ value, parts }) => [value, ...parts])
    const leaks = [...values, ...records.map(({ id }) => id), 'Zq'].filter((value) =>
      body.includes(canonicalizeText(value)),
    )
    expect(leaks).toEqual([])
  })

  await fc.assert(property, { seed: 8, numRuns: 100 })
})
