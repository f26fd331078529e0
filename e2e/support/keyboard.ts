import { expect } from '@playwright/test';

import type { App } from './app';

const MOST_TABS = 80;

const isFocused = (element) => element === document.activeElement;

/** A text box shows the focus on its frame, and anything else with an outline. */
function showsFocus(element) {
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  if (outlineStyle !== 'none' && parseFloat(outlineWidth) > 0) return true;
  return element.matches('input, textarea') && getComputedStyle(element.parentElement).boxShadow !== 'none';
}

/** Drives an App with keys alone. Whatever it reaches must be in view, and show that it has the focus. */
export class Keyboard {
  constructor(public app: App) {}

  press = (key) => this.app.page.keyboard.press(key);
  type = (text) => this.app.page.keyboard.type(text);

  async reach(target) {
    await expect(target).toBeVisible();
    for (let tabs = 0; tabs < MOST_TABS && !(await target.evaluate(isFocused)); tabs++) await this.press('Tab');
    await expect(target).toBeFocused();
    await expect(target).toBeInViewport();
    await expect.poll(() => target.evaluate(showsFocus)).toBe(true);
  }

  /** Enter for a button or link, and Space for what is ticked. */
  async use(role, name) {
    await this.reach(this.app.front.getByRole(role, { name, exact: typeof name === 'string' }));
    await this.press(role === 'button' || role === 'link' ? 'Enter' : 'Space');
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.reach(this.app.field(new RegExp(`^${label}`)));
      await this.type(value);
    }
  }
}
