/** Android cannot read back a stored value of about 2 MB, and a character can take three bytes. */
export const MAX_VALUE_CHARACTERS = 600_000;
