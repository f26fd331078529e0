// How the platforms tell their errors apart, for a catch that expects only some.

/** The code of an error from a native module. */
export function nativeCodeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** For the errors of a browser, which differ by name alone. */
export const isNamed =
  (...names: string[]) =>
  (error: unknown): boolean =>
    error instanceof Error && names.includes(error.name);
