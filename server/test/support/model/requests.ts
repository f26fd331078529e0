import { BUYER } from './purchase';

export interface Move {
  /** The caller, the method, the path and the body. */
  request: [number, string, string, object?];
  /** Each condition, with the status of the refusal if it does not hold. */
  needs: [unknown, number?][];
  effect(answer): void;
}

export const pathOf = ({ id }) => `/tenders/${id}`;
export const step = (part, name, body?): Move['request'] => [BUYER, 'POST', `${pathOf(part)}/${name}`, body];

export function pricing({ terms }, { itemIds }, lines) {
  if (!terms.isList) return { price: lines[0] };
  return { prices: lines.flatMap((unitPrice, item) => (unitPrice ? [{ itemId: itemIds[item], unitPrice }] : [])) };
}

export const offerOf = (purchase, part, lines) => ({
  ...pricing(purchase, part, lines),
  deliveryDays: 5,
  validityDays: 30,
});
