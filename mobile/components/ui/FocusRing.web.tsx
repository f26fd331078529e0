import { palette, size } from '@/styles/tokens';

// `:where` lets a component's own style win. In a table, and around what scrolls, a ring outside would be cut off.
const rules = `
  :where(:focus-visible) {
    outline: ${size.focusRing}px solid ${palette.tealDark};
    outline-offset: ${size.focusRing}px;
  }
  :where([role='table'] :focus-visible, div:not([role]):focus-visible) {
    outline-offset: -${size.focusRing}px;
  }
`;

/** Rings whatever has the keyboard's focus, anywhere in the app. */
export function FocusRing() {
  return <style>{rules}</style>;
}
