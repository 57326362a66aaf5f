export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}
