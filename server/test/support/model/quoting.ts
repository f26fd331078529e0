// What the buyer can do with an offer that came outside the app.
import { BUYER, Quote } from './purchase';
import { offerOf, step } from './requests';

const mayChange = (purchase, quote) => [[quote.isLive, 404], [!purchase.isFixed(quote)]];

export const quoting = {
  enterQuote: (purchase, { part, lines, serial }) => ({
    request: step(part, 'quotes', { supplierName: `Outsider ${serial}`, ...offerOf(purchase, part, lines) }),
    needs: [[purchase.decidesOn(part)], [purchase.takesQuotes]],
    effect: ({ id }) => purchase.quotes.push(new Quote(purchase, id, lines)),
  }),
  editQuote: (purchase, { quote, lines }) =>
    quote && {
      request: [BUYER, 'PATCH', `/quotes/${quote.id}`, offerOf(purchase, purchase.contest, lines)],
      needs: mayChange(purchase, quote),
      effect: () => Object.assign(quote, { lines, isConfirmed: true }),
    },
  confirmQuote: (purchase, { quote }) =>
    quote && {
      request: [BUYER, 'PATCH', `/quotes/${quote.id}`, {}],
      needs: mayChange(purchase, quote),
      effect: () => (quote.isConfirmed = true),
    },
  removeQuote: (purchase, { quote }) =>
    quote && {
      request: [BUYER, 'DELETE', `/quotes/${quote.id}`],
      needs: mayChange(purchase, quote),
      effect: () => (quote.isLive = false),
    },
};
