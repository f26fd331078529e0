import type { Context } from './context';

export const tenderUrl = ({ publicUrl }: Context, tenderId: string): string => `${publicUrl()}/app/tenders/${tenderId}`;
