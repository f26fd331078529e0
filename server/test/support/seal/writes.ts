import { onList, secrets } from './scene';
import { formWithFile, PASSWORD } from '../client';
import { pdf } from '../files';

const NO_BODY = () => [undefined];

/** Right in one world and wrong in the other, so an answer that confirms a guess tells them apart. */
const [{ offer: guess, files }] = secrets;
const guesses = ({ sealed }) => [guess, onList(sealed.extended.tender, secrets[0]).offer];
const upload = (ownerType) => (ownerId) => formWithFile({ ownerType, ownerId }, files[0], pdf());

/**
 * The bodies to send to each route that is not a GET, as JSON, FormData or a query. The seal's test fails until a new route is here.
 * They are sent in this order, so a write stands after those that make it possible and before those that end its chance.
 */
export const writes = {
  'POST /auth/signup': () => [
    {
      email: 'new@example.com',
      password: PASSWORD,
      role: 'supplier',
      orgName: 'New',
      categories: ['Metals'],
      city: 'Hull',
    },
  ],
  'POST /auth/login': () => [{ email: 'rival@example.com', password: PASSWORD }],
  'PATCH /account': () => [{ city: 'York' }],

  'POST /tenders': ({ world }) => [world.terms()],
  'PUT /tenders/{id}/items': () => [{ items: [{ description: 'Bolts', quantity: 3 }] }, { items: [] }],
  'PATCH /tenders/{id}': () => [{ budget: 5000 }, { quantity: 40, unit: 't' }],
  'POST /item-lists': () => [formWithFile({}, 'list.csv', 'Bolts,3')],
  'POST /tenders/{id}/price-sheet': ({ sealed }) => [
    formWithFile({}, 'prices.csv', `Item ID,Unit price\n${sealed.extended.tender.items[0].id},5`),
  ],
  'POST /attachments': ({ ids }) => [...ids.tenders.map(upload('tender')), ...ids.bids.map(upload('bid'))],
  'POST /attachments/{id}/copy': ({ ids }) => [{ ownerType: 'bid', ownerId: ids.bids[2] }],
  'POST /tenders/{id}/publish': NO_BODY,
  'POST /tenders/{id}/duplicate': NO_BODY,

  'POST /tenders/{id}/invite-links': () => [{ label: 'Alder' }],
  'POST /invite-links/preview': ({ tokens }) => [{ token: tokens.invite }],
  'POST /invite-links/file': ({ ids, tokens }) =>
    ids.attachments.map((attachmentId) => ({ token: tokens.invite, attachmentId })),
  'POST /invite-links/viewed': ({ tokens }) => [{ token: tokens.invite }],
  'POST /invite-links/price-sheet': ({ tokens }) => [{ token: tokens.invite }, { token: tokens.mailed }],
  'POST /invite-links/join': ({ tokens }) => [tokens.invite, tokens.mailed].map((token) => ({ token, orgName: 'Elm' })),
  'POST /invite-links/decline': ({ tokens }) => [{ token: tokens.invite }],
  'POST /invite-links/{id}/share': NO_BODY,
  'POST /invite-links/{id}/renew': NO_BODY,
  'POST /invitees/{id}/remind': NO_BODY,
  'POST /tenders/{id}/remind': NO_BODY,
  'POST /invite-links/claim': ({ tokens }) => [{ token: tokens.invite }],
  'DELETE /invite-links/{id}': NO_BODY,
  'POST /tenders/{id}/invitations': ({ ids }) => ids.suppliers.map((id) => ({ supplierIds: [id] })),
  'POST /contacts/read': () => [{ text: 'alder@example.com, birch@example.com' }],
  'POST /contacts': () => [{ contacts: [{ name: 'Birch', email: 'birch@example.com' }] }],
  'POST /tenders/{id}/invite-contacts': ({ ids }) => [{ contactIds: ids.contacts, supplierIds: ids.suppliers }],
  'POST /tenders/{id}/quotes': (scene) =>
    guesses(scene).map((guess) => ({ ...guess, contactId: scene.ids.contacts[0] })),
  'PATCH /quotes/{id}': guesses,
  'DELETE /quotes/{id}': NO_BODY,
  'PATCH /contacts/{id}': () => [{ supplierId: null }],
  'DELETE /contacts/{id}': NO_BODY,
  'POST /invitations/{id}/decline': () => [{ reason: 'Fully booked' }],
  'DELETE /invitees/{id}': NO_BODY,
  'POST /tenders/{id}/notices': () => [{ text: 'Use gate 3.' }],
  'POST /tenders/{id}/questions': () => [{ text: 'Who else is bidding?' }],
  'POST /questions/{id}/answer': () => [{ text: 'Yes.' }],
  'PATCH /questions/{id}/answer': () => [{ text: 'No.' }],

  'POST /tenders/{id}/bids': guesses,
  'PATCH /bids/{id}': guesses,
  'DELETE /attachments/{id}': NO_BODY,
  'POST /tenders/{id}/extend': ({ world }) => [{ deadline: world.inHours(400) }],

  'POST /tenders/{id}/detach': NO_BODY,
  'POST /bids/{id}/fall-through': () => [{ reason: 'They withdrew.', backedOut: true }],
  'POST /bids/{id}/messages': () => [{ text: 'Is this for a whole year?' }],
  'PUT /bids/{id}/assessment': () => [
    { setAside: 'Not insured' },
    { setAside: null, adjustments: [{ label: 'Freight', amount: 400 }] },
  ],
  'POST /tenders/{id}/follow-up': ({ ids }) => [
    { kind: 'correction' },
    { kind: 'final_round', bidIds: [ids.bids[0]] },
    { kind: 'final_round', bidIds: [ids.bids[3]] },
  ],
  'POST /tenders/{id}/award': ({ ids, sealed }) =>
    ids.bids
      .toReversed()
      .flatMap((bidId) => [
        { bidId, shareRank: true },
        { items: [{ itemId: sealed.extended.tender.items[0].id, bidId }] },
      ]),
  'POST /tenders/{id}/complete': () => [{ onTime: true }],
  'POST /tenders/{id}/review': () => [{ stars: 5 }],
  'POST /reviews/{id}/reply': () => [{ text: 'Thank you.' }],

  'POST /bids/{id}/withdraw': NO_BODY,
  'DELETE /tenders/{id}': NO_BODY,
  'POST /tenders/{id}/cancel': NO_BODY,
  'POST /notifications/read': () => [{}],
  'POST /account/deletion': NO_BODY,
  'DELETE /account/deletion': NO_BODY,
  'POST /mail/stop': ({ tokens }) => [new URLSearchParams({ token: tokens.stop })],
  'POST /account/confirmation': NO_BODY,
  'POST /auth/confirm': ({ tokens }) => [{ token: tokens.confirm }],
  'POST /auth/forgot': () => [{ email: 'alder@example.com' }, { email: 'buyer@example.com' }],
  'POST /auth/reset/preview': ({ tokens }) => [{ token: tokens.reset }],
  'POST /auth/reset': ({ tokens }) => [{ token: tokens.reset, newPassword: PASSWORD }],
  'POST /auth/password': () => [{ currentPassword: PASSWORD, newPassword: PASSWORD }],
  'POST /auth/revoke': () => [{ tokenHash: '0'.repeat(64) }],
  'POST /auth/logout': NO_BODY,
};
