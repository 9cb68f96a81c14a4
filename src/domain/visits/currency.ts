/** ISO 4217. Hermes lacks `Intl.supportedValuesOf`. */
const CODES = `
  aed afn all amd ang aoa ars aud awg azn bam bbd bdt bgn bhd bif bmd bnd bob brl bsd btn bwp byn
  bzd cad cdf chf clp cny cop crc cup cve czk djf dkk dop dzd egp ern etb eur fjd fkp gbp gel ghs
  gip gmd gnf gtq gyd hkd hnl htg huf idr ils inr iqd irr isk jmd jod jpy kes kgs khr kmf krw kwd
  kyd kzt lak lbp lkr lrd lsl lyd mad mdl mga mkd mmk mnt mop mru mur mvr mwk mxn myr mzn nad ngn
  nio nok npr nzd omr pab pen pgk php pkr pln pyg qar ron rsd rub rwf sar sbd scr sdg sek sgd shp
  sle sos srd ssp stn syp szl thb tjs tmt tnd top try ttd twd tzs uah ugx usd uyu uzs ves vnd vuv
  wst xaf xcd xcg xof xpf yer zar zmw zwg`

const NAMES = `
  dollar dollars dlls bucks euro euros pound pounds quid peso pesos real reais rupee rupees yen yuan
  rmb won baht rand lira franc francs franken kronor kroner soles lei lekë
  b/ br bs dh dhs fcfa fr sfr ft gs kc kč km kr ksh nis q r rm rp rs s/ tl zl zł đ
  грн ден дин лв р руб тг 円 元 원 บาท ریال रू नेरू جم دإ دم رس رق`

const CURRENCY_WORDS = new Set(`${CODES} ${NAMES}`.trim().split(/\s+/))
/** The letters beside a sign, as in "US$", "R$" or "$ CAD". A code starts with its region. */
const SIGN_QUALIFIERS = new Set([
  ...['', 'a', 'c', 'e', 'j', 'n', 'r', 's', 'nt', 'rd', 'mex'],
  ...CODES.split(/\s+/).flatMap((code) => [code, code.slice(0, 2)]),
])
const SIGN_PATTERN = /[$£¥֏৳฿៛\u20a0-\u20c0]/

/** Other words are refused, because they can scale the amount, as in "5 mil", "2 k€" or "50 cts". */
export function isCurrencyLabel(text: string): boolean {
  const label = text.toLowerCase().replace(/[. ]/g, '')
  return SIGN_PATTERN.test(label)
    ? SIGN_QUALIFIERS.has(label.replace(SIGN_PATTERN, ''))
    : CURRENCY_WORDS.has(label)
}
