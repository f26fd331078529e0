/** A phone marks the keyboard's focus by itself. */
export function FocusRing() {
  return null;
}
