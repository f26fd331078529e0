import { asFailure, unconfirmed } from '@/utils/failure';

import type { Write } from './attempts';
import { request } from './http';

/** The address of something to read, typed by its answer. It is also that answer's key in the cache. */
export type Source<Answer> = string & { readonly answer?: Answer };

export type QueryValues = Record<string, string | number | boolean | null | undefined>;

export function source<Answer>(path: string, values: QueryValues = {}): Source<Answer> {
  const query = Object.entries(values).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** A path whose ids stay single segments, even one that came from a crafted link. */
export function at(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(parts, ...ids.map(encodeURIComponent));
}

export function read<Answer>(url: Source<Answer>, params?: { cursor?: string; limit?: number }): Promise<Answer> {
  return request({ url, params });
}

/** A write that a link's token allows. It needs no account, and the server does it once however often it is sent. */
export function sendByLink<Answer = void>({ name, url, data }: Pick<Write, 'name' | 'url' | 'data'>): Promise<Answer> {
  return request<Answer>({ method: 'POST', url, data }).catch((error: unknown) => {
    const failure = asFailure(error);
    throw failure.isUncertain ? unconfirmed(name, failure) : failure;
  });
}
