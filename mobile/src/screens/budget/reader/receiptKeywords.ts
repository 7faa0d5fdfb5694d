// These match a row's label: its letters in lower case, without accents or spaces, which recognisers often drop.
// They cover English, German, French, Italian, Spanish and Dutch.

const matchAny = (patterns: string): RegExp => new RegExp(patterns.trim().split(/\s+/).join('|'));

/** What is owed after every discount. It outranks a plain total. */
export const AMOUNT_DUE = matchAny(`
  (amount|amt|balance|total)due ^due topay payable grandtotal finaltotal
  zuzahlen zahlbetrag endbetrag endsumme rechnungsbetrag
  apayer aregler montantdu dapagare complessivo apagar tebetalen tevoldoen
`);

export const TOTAL = matchAny(`
  t[oq]taa?[li] ^(iotal|toial) ^tota?(eur|euro|chf|ttc)?$ ^balance$ ^nett?(amount|amt)?.{0,3}$ ^(sale|purchase)?amount.{0,3}$
  su[mnh]{2}e gesa[mnh]t ^betrag ^montant ^importo ^importe ^bedrag
`);

/** A sum of something other than the whole purchase. */
export const PARTIAL_SUM = matchAny(`
  s[uv]b.?t[oq]t zwischen soustotal tussentot parziale imponib netto(?!t|a|da) totalht$ horstax excl before totalnet$
  saving saved discount disc$ coupon voucher promo rabatt erspar gespart remise reduction avantage economi
  sconto risparm descuento ahorr korting voordeel bespaar
  points punkte punti puntos punten (this|per)(year|month) todate ^ytd parcouvert perperson
  qty quantity itemcount numberof
  suggest ^percent (tip|gratuity).*total
`);

export const TAX = matchAny('tax(?!i) (?<!pri)vat gst hst mwst ust$ steuer tva iva$ ^iva btw');

/** Marks a total as the one with tax or discounts applied. */
export const INCLUSIVE = matchAny('inc(?!e) inkl after w(ith)?(tax|vat|gst) mitmwst ttc brutto compres coniva');

export const ROUNDING = matchAny(
  '(?<![gr])round(ing|ed|adj|off|.?total|$) ^rnd rundung gerundet arrondi arrotond redonde afrond afgerond',
);

export const TIP = matchAny('^tips?(amount)?$ gratuity trinkgeld pourboire mancia propina fooi');

export const CHANGE = matchAny(`
  (?<!ex)change cashback auszahlung r[uie]+ckge[li]d wechselgeld restgeld zurue?ck
  retour rendu monnaie ^resto cambio devol wisselgeld terug
`);

export const CARD = matchAny(`
  card(?!i) visa master maestro amex debit credit contactless karte twint carte ^cb bancomat tarjeta ^pin(nen)?$
`);

/** A payment by an unnamed method. Unless change is given, it is exact, like a card payment. */
export const PAID = matchAny('paid payment bezahlt paiement pagamento pagato pagado betaald');

/** Money handed over, which may exceed the total. */
export const CASH = matchAny(`
  cash(?!ier|ew) tend(?!erloin) received ^bar(geld|zahlung)?(eur|euro|chf)?$ ^geg gegeben especes recu
  contant efectivo entrega
`);
