import { compileTerms, concatPatterns, type ClassificationRules } from './term_pattern'

export type AmountRole =
  | 'grandTotal'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'includedTax'
  | 'discount'
  | 'due'
  | 'payment'
  | 'previousBalance'
  | 'unrelated'

const TOTAL = compileTerms(
  'totals?, tota1, totaal, totale, summe, gesamt*, amount, charges, montant, importe',
)
const INCLUDING = compileTerms('inc, incl*, inkl*, with, after, ttc')
const TAX = compileTerms(
  'tax*, vat, gst, hst, pst, qst, tps, tvq, mwst, ust, umsatzsteuer, tva, iva, btw',
)

const SUBTOTAL = `
  sub total*, subtotaal, net, nett, netto*, ex, excl*, before tax, pre tax, ht, zwischensumme,
  sous total, base imponible, imponibile, patient total, total for`

const GRAND_TOTAL = `
  grand total, invoice total, total invoice, invoice amount, this invoice,
  total this visit, total for this, total charges, total cost, visit total, receipt total,
  order total, gross, current charges, today s charges, new charges, gesamtbetrag,
  rechnungsbetrag, endbetrag, brutto*, total factura, totale fattura, totaalbedrag`

const PAYMENT = `
  paid, payments?, tender*, cash, card, visa, mastercard, amex, discover, debit, credit, eftpos,
  interac, cheque, received, bezahlt, paye, regle, betaald, pagado`

export const AMOUNT_ROLE_RULES: ClassificationRules<AmountRole> = [
  ['previousBalance', compileTerms('previous, prior, forward, old balance, opening balance, b f')],
  ['unrelated', compileTerms('change, refund*, deposit, reimburs*, deductible, excess, estimat*')],
  ['includedTax', concatPatterns(compileTerms('includes, of which, dont, davon'), /.{0,12}/, TAX)],
  ['includedTax', concatPatterns(TAX, /.{0,8}/, compileTerms('included, content, component'))],
  ['grandTotal', concatPatterns(TOTAL, /.{0,12}/, INCLUDING)],
  [
    'discount',
    compileTerms(
      'discounts?, savings?, saved, coupon, concession, voucher, off, rabatt, remise, korting',
    ),
  ],
  ['grandTotal', compileTerms(GRAND_TOTAL)],
  ['due', compileTerms('a payer, zu zahlen, te betalen, a pagar, da pagare')],
  ['subtotal', compileTerms(SUBTOTAL)],
  ['tax', TAX],
  ['due', compileTerms('due, balance, owing, payable, to pay, outstanding')],
  ['payment', compileTerms(PAYMENT)],
  ['total', TOTAL],
]

export const CURRENCY_RULES: ClassificationRules<string> = [
  ['EUR', /€|\beur\b/],
  ['GBP', /£|\bgbp\b/],
  ['CHF', /\bchf ?\d/],
  ['USD', /\bus\$|\busd\b/],
  ['CAD', /\bca?\$|\bcad\b(?!\.)|\bhst\b/],
  ['AUD', /\bau?\$|\baud\b|\babn\b/],
  ['NZD', /\bnz\$|\bnzd\b/],
]
