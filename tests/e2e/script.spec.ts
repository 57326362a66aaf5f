import { expect, test } from '@playwright/test';
import { reading } from './support/cockpit';
import { button, field } from './support/locators';
import { untilStored } from './support/stored';

// The smallest view draws fastest, and these flights run in real time.
test.use({ viewport: { width: 568, height: 320 } });

const editor = (page) => field(page, 'Script source');
const messages = (page) => page.getByRole('log', { name: 'Script messages' });

async function write(page, source) {
  await page.goto('/script');
  await button(page, 'New').click();
  await editor(page).fill(source);
}

async function expectFlying(page) {
  await expect.poll(() => reading(page, 'dme'), { timeout: 120_000 }).toBeLessThan(10);
  await expect(button(page, 'Retry')).toBeHidden();
}

test('acceptance 1: My Scripts is empty at first, and the examples are read-only', async ({
  page,
}) => {
  await page.goto('/script');
  await expect(page.getByText('No scripts yet')).toBeVisible();
  await expect(page.getByText(/^Read-only ·/)).toHaveCount(5);

  await button(page, 'Overlays').click();
  const original = await editor(page).inputValue();
  await editor(page).press('x');
  await expect(editor(page)).toHaveValue(original);
  await page.getByRole('dialog').getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByRole('heading', { name: 'Overlays copy' })).toBeVisible();
  await editor(page).fill('-- mine');
  await expect(editor(page)).toHaveValue('-- mine');
});

test('acceptance 2: Check shows the line of a missing end, and Run is disabled', async ({
  page,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).hostname));
  await write(page, 'function step()\n  if true then\nend');
  await button(page, 'Check').click();
  await expect(page.getByRole('alert')).toHaveText(/^Line 3: 'end' expected/);
  await expect(button(page, 'Run')).toBeDisabled();
  expect([...origins]).toEqual(['127.0.0.1']);

  await editor(page).pressSequentially(' end');
  await expect(button(page, 'Run')).toBeEnabled();
});

test('acceptance 3: a copy of altitude hold stays within 50 ft for 60 s', async ({ page }) => {
  test.slow();
  await page.goto('/script');
  await button(page, 'Duplicate Altitude hold').click();
  const watcher = `
    local hold, worstFt, told = step, 0
    function step(dt)
      hold(dt)
      worstFt = math.max(worstFt, math.abs(state.altFt - targetFt))
      if state.timeS >= 60 and not told then told = true print("Worst", worstFt) end
    end`;
  await editor(page).fill((await editor(page).inputValue()) + watcher);
  await button(page, 'Run').click();
  await expect(page.getByTestId('script-overlay')).toContainText('ALT HOLD', { timeout: 120_000 });
  const startFt = Number(await page.getByTestId('altitude').innerText());
  await expect(messages(page)).toContainText('Worst', { timeout: 600_000 });
  expect(Math.abs(Number(await page.getByTestId('altitude').innerText()) - startFt)).toBeLessThan(
    50,
  );

  await button(page, 'Edit script').click();
  const output = await page.getByRole('log', { name: 'Console' }).innerText();
  expect(Number(/Worst\s+(\S+)/.exec(output)[1])).toBeLessThan(50);
});

test('acceptance 4: a file outside the Scripts folder is refused, and the flight continues', async ({
  page,
}) => {
  await write(page, 'io.open("kept.txt", "w"):write("x")\nio.open("../outside.txt", "w")');
  await button(page, 'Run').click();
  await expect(messages(page)).toContainText(/Line 2: sandbox: .*outside the Scripts folder/, {
    timeout: 120_000,
  });
  await expectFlying(page);

  await button(page, 'Edit script').click();
  await expect(page.getByRole('log', { name: 'Console' })).toContainText('outside the Scripts');
  await page.goto('/script');
  await button(page, 'kept.txt').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'kept.txt')).toBeHidden();
});

test('acceptance 5: an endless loop is stopped, and the default model flies', async ({ page }) => {
  await write(
    page,
    'function step()\n  print(("at %.3f s"):format(state.timeS))\n  while true do end\nend',
  );
  await button(page, 'Run').click();
  await expect(messages(page)).toContainText('The default model is flying', { timeout: 120_000 });
  await expectFlying(page);

  await button(page, 'Edit script').click();
  const output = page.getByRole('log', { name: 'Console' });
  await expect(output).toContainText('Line 3: step() overran its 2 ms time limit');
  await expect(output.getByText(/^at /)).toHaveText(['at 0.000 s', 'at 0.004 s', 'at 0.008 s']);
});

test('bug report 9: a script starts clean when the flight starts again', async ({ page }) => {
  await write(
    page,
    'runs = (runs or 0) + 1\nfunction draw() screen.text(0, 0, runs .. " run from " .. math.floor(state.dmeNm + 0.5)) end',
  );
  await button(page, 'Run').click();
  await expect(page.getByTestId('script-overlay')).toHaveText('1 run from 10', {
    timeout: 120_000,
  });
  await button(page, 'Demo').click();
  await expect(page.getByTestId('script-overlay')).toHaveText('1 run from 3');
});

test('a script saves itself, and can be renamed and deleted', async ({ page }) => {
  const name = '../a: "b" ✈';
  await write(page, 'print("kept")');
  await button(page, 'Back').click();
  await button(page, 'Rename New script').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Rename').click();
  await untilStored(page, '../a');

  await page.reload();
  await button(page, name).click();
  await expect(editor(page)).toHaveValue('print("kept")');
  await button(page, 'Back').click();
  await button(page, `Delete ${name}`).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No scripts yet')).toBeVisible();
});

test('at 2,000 lines the caret stays in view, on its coloured line', async ({ page }) => {
  await write(page, Array.from({ length: 2000 }, (_, i) => `x = ${i + 1}`).join('\n'));
  await editor(page).pressSequentially('\nlast = true');
  const last = page.getByTestId('coloured-code').getByText('last = true');
  await expect(last).toBeInViewport();
  const [line, input] = [await last.boundingBox(), await editor(page).boundingBox()];
  expect(line.y - input.y).toBe(2000 * line.height);
  expect(await page.getByTestId('coloured-code').locator('> *').count()).toBeLessThan(150);

  // A keyboard takes the lower part of the window.
  await page.setViewportSize({ width: 568, height: 150 });
  await expect(last).toBeInViewport();
});

test('a port is refused out of range, and can be added, switched off and removed', async ({
  page,
}) => {
  await write(page, '');
  await button(page, 'Permissions').click();
  const port = page.getByRole('textbox', { name: /^Port/ });
  await port.fill('80');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toContainText('1024 to 65535');
  await port.fill('5000');
  await button(page, 'Receive').click();
  await button(page, 'Add').click();
  const permission = page.getByRole('switch', { name: 'Port 5000, receive' });
  await permission.click();
  await expect(permission).not.toBeChecked();
  await button(page, 'Remove port 5000').click();
  await expect(permission).toBeHidden();
});
