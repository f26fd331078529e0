import type { FieldMessages, Problem } from '@tender/models';

/** A request that is turned down on purpose. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages,
  ) {
    super(message);
  }

  get problem(): Problem {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function invalid(fields: FieldMessages, code = 'invalid_input'): Refusal {
  return new Refusal(400, code, [...new Set(Object.values(fields))].join(' '), fields);
}

export function requireValid(problems: FieldMessages): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(403, code, message);
}

/** The same answer for what does not exist and for what is not the reader's to see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `This ${what} does not exist, or is not yours to see.`);
}

export function conflict(code: string, message: string, fields?: FieldMessages): Refusal {
  return new Refusal(409, code, message, fields);
}

export function storageFull(): Refusal {
  return new Refusal(507, 'storage_full', "The server's disk is full, so this was not saved. Tell whoever runs it.");
}

export function found<Found>(row: Found | undefined, what: string): Found {
  if (row === undefined) throw notFound(what);
  return row;
}
