import { hasPublishedTerms, type Published, type RequiredTerms } from '@tender/models';

/** For a tender that must have passed Publish, such as one with a bid or an invitee. */
export function published<Tender extends RequiredTerms>(tender: Tender): Published<Tender> {
  if (!hasPublishedTerms(tender)) throw new Error('A tender that was never published was taken for a published one.');
  return tender;
}
