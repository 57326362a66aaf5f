import { expect, type Page } from '@playwright/test';
import { button } from './locators';

export const pad = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const hud = (page: Page) => page.getByRole('img', { name: 'Head-up display' });

export const expectLit = (page: Page, name: string, lit = true) =>
  expect(button(page, name)).toHaveAttribute('aria-selected', String(lit));

/** The first number in an instrument's text. */
export const reading = async (page: Page, id: string) =>
  Number(/-?[\d.]+/.exec(await page.getByTestId(id).innerText())[0]);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A device that cannot draw the view. Software rendering then holds no test back. */
export const withoutView = (page: Page) =>
  page.addInitScript(() => {
    delete Navigator.prototype.gpu;
    HTMLCanvasElement.prototype.getContext = () => null;
  });

/** Waits for frames, to show that something does not happen. */
export const framesPass = (page: Page, count = 30) =>
  page.evaluate(async (frames) => {
    for (let i = 0; i < frames; i++) await new Promise(requestAnimationFrame);
  }, count);
