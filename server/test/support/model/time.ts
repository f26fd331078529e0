import { cancelPurchase, withdraw } from './moves';
import { BUYER } from './purchase';

function deleteAccount(purchase, person) {
  purchase.deleted.set(person, purchase.awards.length);
  if (person === BUYER) return purchase.isDecided || purchase.status === 'cancelled' || cancelPurchase(purchase);
  for (const { phase, offers } of purchase.parts)
    if (phase === 'published' && offers[person]?.isLive) withdraw(purchase, offers[person]);
}

/** What time does by itself: deadlines pass, and then the accounts that are due go. */
export function passTime(purchase, now) {
  for (const part of purchase.parts.filter(({ phase, deadline }) => phase === 'published' && deadline <= now)) {
    Object.assign(part, { phase: 'opened', wasOpened: true });
    purchase.tell([BUYER, ...part.liveOffers.map(({ supplier }) => supplier)], 'opened');
    purchase.deliverNews();
  }
  for (const [person, dueAt] of purchase.leaving) {
    if (dueAt <= now && !purchase.deleted.has(person)) deleteAccount(purchase, person);
    purchase.deliverNews();
  }
}
