import { createRedactor } from './redaction'

function redactWith(kind, value, text) {
  return createRedactor([{ kind, value }])(text).replaceAll('[removed]', '_')
}

describe('createRedactor', () => {
  it.each([
    ['Biscuit', 'BISCUIT limping', '_ limping'],
    ['Biscuit', 'Biscuit’s ear', '_ ear'],
    ['Max', 'maxs ear', '_ ear'],
    ['Max', 'Max2 limping', '_2 limping'],
    ['Zoë', 'Zoe vomiting', '_ vomiting'],
    ['Zoe', 'Zoe\u0308 vomiting', '_ vomiting'],
    ['Müller', 'Seen by Mueller', 'Seen by _'],
    ['Łukasz Strauß', 'STRAUSS, lukasz', '_, _'],
    ['Işık', 'ISIK', '_'],
    ['Νίκος', 'ΝΙΚΟΣ', '_'],
    ['Jordan Avery', 'Avery noticed a lump', '_ noticed a lump'],
    ['Mary-Jo O’Neil', "oneil, Jo, o'neil", "_, _, o'_"],
    ['Sam Lee', 'DrLee and SamLee', '_ and _'],
    ['Snowball', 'Snow ball fell', '_ fell'],
    ['Biscuit', '#biscuitthedog', '#_'],
    ['Biscuit', 'Bis\u200bcuit', '_'],
    ['R2-D2', 'r2d2 limping', '_ limping'],
    ['Q', 'Q is quiet', '_ is quiet'],
    ['🍪', '🍪 limping', '_ limping'],
    ['Rex (.*)', 'Rex limping', '_ limping'],
    ['Пушок', 'Рвота у Пушка', 'Рвота у _'],
    ['もち', 'モチの耳', '_の耳'],
    ['山田太郎', '山田さんが来院', '_さんが来院'],
    ['王小明', '王医生看耳朵', '_看耳朵'],
    ['보리', '보리가 구토', '_가 구토'],
    ['ข้าวปั้น', 'พาข้าวปั้นมาตรวจ', 'พา_มาตรวจ'],
    ['Max', '带Max看病', '带_看病'],
  ])('removes the name %s from %s', (name, text, expectedText) => {
    expect(redactWith('name', name, text)).toBe(expectedText)
  })

  it.each([
    ['Harbor Animal Hospital', 'Hospital stay at Harbor', 'Hospital stay at _'],
    ['1420 Elm Street', 'X-ray at 1420 Elm St', 'X-ray at _ _ St'],
    ['Animal Eye Care', 'Sore eye, sent to animal eye care', 'Sore eye, sent to _'],
  ])('removes the clinic %s but not its generic words', (clinic, text, expectedText) => {
    expect(redactWith('organization', clinic, text)).toBe(expectedText)
  })

  it.each([
    ['+12025550143', 'Call (202) 555-0143 today', 'Call _ today'],
    ['+12025550143', '٢٠٢ ٥٥٥ ٠١٤٣', '_'],
    ['+66812345678', '๐๘๑-๒๓๔-๕๖๗๘', '_'],
    ['+919812345678', '९८१२३ ४५६७८', '_'],
    ['+441632960123', 'Call 96 01 23', 'Call _'],
    ['985112003118204', 'Chip 985*112*003*118*204', 'Chip _'],
    ['985112003118204', 'Chip ending 8204', 'Chip ending _'],
    ['4A1B2C3D5E', 'Chip 4a1b 2c3d 5e', 'Chip _'],
    ['AB-12', 'Claim ab12', 'Claim _'],
    ['NP-4471902', 'Claim np 447/1902', 'Claim _'],
  ])('removes the number %s from %s', (number, text, expectedText) => {
    expect(redactWith('number', number, text)).toBe(expectedText)
  })

  it.each([
    'jo.b+pets@mail.example',
    'jo @ mail.example',
    'jo(at)mail.example',
    'jo.b at mail.com',
    'jo at mail dot com',
    'clinic.co.uk/p/4',
    'https://clinic.example/p?id=4',
    '+44 20 7946 0000',
    "Dr. O'Hara",
    'Prof. Dr. Weber',
  ])('removes %s without knowing it', (text) => {
    expect(createRedactor([])(`Ask ${text} first`)).toBe('Ask [removed] first')
  })

  it('leaves words alone when a policy number is "n/a"', () => {
    expect(redactWith('number', 'n/a', 'Broken nail')).toBe('Broken nail')
  })

  it.each(['Upset stomach', 'Otite aiguë', 'NexGard 10.1-24 lb', 'DA2PP', '{braces} & <tags>'])(
    'leaves %s as typed',
    (text) => {
      expect(redactWith('name', 'Tom', text)).toBe(text)
    },
  )
})
