// The words that lists are written in: English, German, French, Spanish, Italian, Portuguese and Dutch, and the commonest of a few more.
import { foldText } from '@tender/models';

/** No heading, unit or total is longer, and folding every long description would be slow. */
const LONGEST = 120;

/** Without case, accents or punctuation, so that `Q.té` and `q te` are the same. */
export const wordsOf = (text: string): string =>
  foldText(text.slice(0, LONGEST))
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();

const phrases = (list: string): string[] => list.split(',').map(wordsOf);

/** In the order in which a longer heading is searched for them: "Unit price" is a price, and "Item code" a code. */
const headings = {
  price: phrases(`price, prices, unit price, rate, unit rate, cost, unit cost, preis, einzelpreis, einheitspreis,
    stückpreis, listenpreis, nettowert, ep, kosten, prix, pu, p u, pu ht, p u ht, coût, precio, costo, coste, prezzo, preço,
    custo, valor unitário, prijs, eenheidsprijs, stukprijs, cena, цена, pris, fiyat, 单价`),
  quantity:
    phrases(`quantity, quantities, qty, qtys, qnty, q ty, qnt, quant, count, no off, number of units, no of units,
    order qty, order quantity, qty to order, total qty, total quantity, qty required, required qty, quantity required,
    menge, anzahl, anz, stückzahl, bestellmenge, gesamtmenge, bedarf, quantité, quantités, qté, qtés, q té, cantidad,
    cantidades, cant, cantd, ctd, medición, metrado, quantità, qtà, q tà, quantidade, quantidades, qtd, qtde, qde, aantal,
    aantallen, hoeveelheid, hoev, ilość, množství, antal, antall, määrä, cantitate, miktar, количество, кол во, 数量`),
  total: phrases(`total, amount, subtotal, sum, gesamt, gesamtpreis, gesamtbetrag, gp, summe, betrag, montant, importe,
    importo, totale, bedrag, totaal, сумма, стоимость, 金额`),
  unit: phrases(`unit, units, uom, u o m, um, u m, unit of measure, unit of measurement, einheit, einh, eh, me,
    mengeneinheit, unité, unités, u, unidad, unidades, ud, uds, und, unid, un, unità, udm, unidade, eenheid, eenh, jm, j m,
    jednostka, enhet, enhed, birim, ед изм, 单位`),
  code: phrases(`code, sku, mpn, pn, p n, part no, part number, part #, partnumber, article no, article number, art no,
    catalog no, catalogue no, cat no, product no, product number, material no, material number, stock no, order no, ref,
    reference, id, artikelnummer, artikelnr, artikel nr, art nr, artnr, bestellnummer, bestellnr, bestell nr, best nr,
    teilenummer, sachnummer, bauteilnummer, materialnummer, réf, código, cód, referencia, clave, codice, artikelcode,
    bestelnummer, kod, код, артикул`),
  position:
    phrases(`#, no, nr, n, num, number, pos, position, line, line no, item no, item number, item #, s n, sn, s no,
    sno, sl no, sr no, serial no, serial number, index, oz, ordnungszahl, lfd nr, pos nr, nummer, numéro, poste, partida, voce, post, postnr, lp, no п п`),
  section:
    phrases(`section, section name, category, group, heading, chapter, trade, abschnitt, kategorie, gruppe, gewerk,
    baugruppe, warengruppe, lot, chapitre, catégorie, rubrique, famille, sección, capítulo, categoría, grupo, sezione,
    capitolo, gruppo, seção, secção, hoofdstuk, categorie, groep, sectie, rubriek`),
  description: phrases(`description, descriptions, desc, descr, particulars, beschreibung, bezeichnung, benennung,
    artikelbezeichnung, artikelbeschreibung, leistungsbeschreibung, kurztext, langtext, désignation, libellé, intitulé,
    descriptif, descripción, concepto, denominación, descrizione, designazione, descrição, designação, discriminação,
    omschrijving, beschrijving, benaming, artikelomschrijving, opis, popis, beskrivning, beskrivelse, описание, наименование`),
  name: phrases(`item, items, name, item name, product, products, product name, part, parts, part name, article, material,
    materials, material name, component, components, element, element name, goods, equipment, service, work, works, title,
    text, artikel, artikelname, bauteil, teil, produkt, leistung, gegenstand, komponente, produit, nom, composant,
    matériel, ouvrage, prestation, fourniture, artículo, producto, nombre, componente, materiales, articolo, prodotto, nome,
    materiale, artigo, produto, serviço, equipamento, equipo, équipement, naam, onderdeel, materiaal, nazwa, název, 名称`),
  detail: phrases(`specification, specifications, spec, specs, details, detail, size, dimension, dimensions, model,
    colour, color, brand, marca, marque, merk, matériau, werkstoff, footprint, package,  größe, abmessung, abmessungen, maße, farbe, spezifikation, taille,
    couleur, detalle, especificación, tamaño, modelo, dimensioni, especificação, afmeting, afmetingen, maat, 规格`),
  value: phrases('value, wert, valeur, valor, valore, waarde'),
};
export type HeadingKind = keyof typeof headings;
const kinds = Object.keys(headings) as HeadingKind[];

export interface Meaning {
  kind: HeadingKind;
  /** The heading is this and no more, as "Qty (m)" is and "Qty in stock" is not. */
  isExact: boolean;
}

const exactKinds = new Map(kinds.flatMap((kind) => headings[kind].map((phrase) => [phrase, kind] as const)));
/** The other kinds' words are too common to mean anything within a longer heading, and so are the shortest words. */
const telling = kinds
  .filter((kind) => !['position', 'section', 'name', 'detail', 'value'].includes(kind))
  .flatMap((kind) => headings[kind].filter((phrase) => phrase.length > 2).map((phrase) => ({ kind, phrase })));

export function meaningOf(heading: string): Meaning | undefined {
  const words = wordsOf(heading.slice(0, LONGEST).replace(/\(.*?\)|\[.*?\]/g, ' ')).replace(/ \d$| o$/, '');
  const exact = [words, words.replace(/ /g, ''), words.replace(/(?<=\p{L}{4})s$/u, '')]
    .map((form) => exactKinds.get(form))
    .find(Boolean);
  if (exact) return { kind: exact, isExact: true };
  const kind = telling.find(({ phrase }) => ` ${words} `.includes(` ${phrase} `))?.kind;
  return kind && words.split(' ').length <= 8 ? { kind, isExact: false } : undefined;
}

const units = new Set(
  phrases(`pc, pcs, pce, piece, pieces, ea, each, no, nos, nr, unit, units, item, set, sets, pair, pairs, pr, box, boxes, pack,
    packs, pk, pkt, bag, bags, roll, rolls, sheet, sheets, ream, reams, pallet, pallets, bottle, bottles, can, cans, carton,
    cartons, case, cases, dozen, kit, lot, ls, l s, ps, sum, lump sum, job, mm, cm, m, km, lm, rm, rmt, mtr, metre, metres, meter,
    meters, m2, m3, sqm, sq m, cum, cu m, ha, ft, lf, sf, sy, cy, sqft, sq ft, cft, yd, g, kg, kgs, t, to, mt, ton, tons, tonne,
    tonnes, lb, lbs, l, ml, ltr, litre, litres, liter, liters, gal, h, hr, hrs, hour, hours, day, days, week, weeks, month,
    months, st, stk, stck, stück, psch, pauschal, lfm, qm, cbm, std, paar, satz, rolle, rollen, sack, pck, packung, karton, u,
    ens, forfait, fft, pièce, pièces, unité, unités, ud, uds, un, und, unid, unidad, unidades, pza, pzas, piezas, caja, cajas,
    gl, glb, pz, pezzi, cad, mq, mc, a corpo, n, pç, peças, unidade, cx, vb, stuk, stuks, doos, uur, m1, szt, шт`),
);
export const isUnit = (text: string): boolean => units.has(wordsOf(text));

const TOTAL = `(sub ?|sous |grand |sub)?(total|totals|totaux|totale|totaal)|sum|(zwischen|gesamt|end|titel|netto|brutto)?summe|gesamt|gesamtbetrag|ubertrag|base imponible|imponibile|suma|somma|soma|(carried|brought) (forward|to)|vat|tva|iva|mwst|btw|итого`;
const onlyTotal = new RegExp(
  `^(${TOTAL})( (\\d+|[a-z]|general|geral|ht|ttc|net|netto|brutto|qty|quantity|items|parts))*$`,
);
const anyTotal = new RegExp(`^(${TOTAL})( |$)| (${TOTAL})$|carried (forward|to)`);

/** "Subtotal 2", but not "Total station". */
export const isOnlyTotal = (text: string): boolean => onlyTotal.test(wordsOf(text));
export const speaksOfTotal = (text: string): boolean => anyTotal.test(wordsOf(text));

export const startsAsNote = (text: string): boolean =>
  /^(notes?|n b|nb|remarks?|hinweise?|anmerkung(en)?|bemerkung(en)?|remarques?|notas?|obs|opmerking(en)?|let op) /.test(
    wordsOf(text),
  ) || /^[*#]/.test(text);
