import { expect, test } from '../support';
import { ListPage, createShoppingSample } from '../support/lists';
import { startTcpProxy } from '../support/tcpProxy';

const directions = [
  { actor: 'owner', other: 'partner', name: 'Ada' },
  { actor: 'partner', other: 'owner', name: 'Ben' },
] as const;

for (const { actor, other, name } of directions) {
  test(`Acceptance 3: the ${other} sees the ${actor}'s tick within 10 s`, async ({ newCouple }) => {
    const couple = await newCouple({ samples: [createShoppingSample('Milk', 'Eggs')] });
    const [mine, theirs] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);

    await mine.getCheckbox('Milk').click();
    await expect(theirs.getCheckbox('Milk')).toBeChecked({ timeout: 10_000 });
    await expect(theirs.page.getByRole('img', { name })).toBeVisible();
    await expect(theirs.page.getByText('1 of 2 in the basket')).toBeVisible();
    await expect(theirs.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');

    await theirs.getCheckbox('Milk').click();
    await expect(mine.getCheckbox('Milk')).not.toBeChecked();
    await expect(mine.page.getByRole('img', { name })).toBeHidden();
  });

  test(`Acceptance 4: what the ${actor} adds offline reaches the ${other} after reconnecting`, async ({ couple }) => {
    const [mine, theirs] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);
    const banner = mine.page.getByRole('status', { name: 'Offline – changes will sync' });

    await couple[actor].setAirplaneMode(true);
    await mine.addItem('Bread');
    await expect(mine.getCheckbox('Bread')).toBeVisible();
    await expect(banner).toBeVisible();
    await expect(theirs.getCheckbox('Bread')).toBeHidden();

    await couple[actor].setAirplaneMode(false);
    await expect(theirs.getCheckbox('Bread')).toBeVisible();
    await expect(banner).toBeHidden();
  });

  test(`Bread that the ${actor} cleared offline stays gone after a kill and a later tick`, async ({ newCouple }) => {
    const couple = await newCouple({ samples: [createShoppingSample('Bread', 'Milk')] });
    const [mine, theirs] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);

    await couple[actor].setAirplaneMode(true);
    await mine.getCheckbox('Bread').click();
    await mine.getButton('Clear ticked').click();
    await mine.expectRows('Dairy and eggs · 1', 'Milk');
    await theirs.getCheckbox('Bread').click();
    await couple[actor].restart();
    await ListPage.open(couple[actor]);
    await mine.expectRows('Dairy and eggs · 1', 'Milk');
    await theirs.expectRows('Dairy and eggs · 1', 'Milk', 'Ticked · 1', 'Bread');

    await couple[actor].setAirplaneMode(false);
    await theirs.expectRows('Dairy and eggs · 1', 'Milk');
    await theirs.addItem('Eggs');
    await mine.expectRows('Dairy and eggs · 2', 'Milk', 'Eggs');
  });

  test(`three quick taps by the ${actor} tick the rows aimed at while the ${other} ticks too`, async ({
    newCouple,
  }) => {
    const couple = await newCouple({
      samples: [createShoppingSample('Apples', 'Pears', 'Plums', 'Figs', 'Limes', 'Leeks')],
    });
    const [mine, theirs] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);
    await mine.expectRows('Fruit and vegetables · 6', 'Apples', 'Pears', 'Plums', 'Figs', 'Limes', 'Leeks');
    const targets = await Promise.all(['Pears', 'Plums', 'Figs'].map((text) => mine.getCheckbox(text).boundingBox()));
    // The page's timers wait for the test, so that a slow machine makes no pause of its own.
    await mine.page.clock.install();
    await mine.page.clock.pauseAt(Date.now() + 60_000);

    await theirs.getCheckbox('Apples').click();
    await expect(mine.getCheckbox('Apples')).toBeChecked();
    for (const { x, y } of targets) {
      await mine.page.clock.runFor(1000);
      await mine.page.mouse.click(x + 8, y + 8);
    }
    await expect(mine.page.getByText('4 of 6')).toBeVisible();

    await mine.page.clock.resume();
    for (const list of [mine, theirs])
      await list.expectRows(
        'Fruit and vegetables · 2',
        'Limes',
        'Leeks',
        'Ticked · 4',
        'Apples',
        'Pears',
        'Plums',
        'Figs',
      );
  });
}

test('a cold start shows the saved list, editable, while the server never answers', async ({ newCouple, stack }) => {
  const proxy = await startTcpProxy(stack.serverUrl);
  const { owner, partner } = await newCouple({ serverUrl: proxy.url, samples: [createShoppingSample('Milk')] });
  await ListPage.open(owner);

  proxy.setStalled(true);
  await owner.restart();
  const mine = await ListPage.open(owner);
  await mine.getCheckbox('Milk').click();
  await mine.addItem('Bread');
  await mine.expectRows('Bakery · 1', 'Bread', 'Ticked · 1', 'Milk');
  expect(proxy.getConnectionCount()).toBeGreaterThan(0);
  const theirs = await ListPage.open(partner);
  await theirs.expectRows('Dairy and eggs · 1', 'Milk');

  proxy.setStalled(false);
  await theirs.expectRows('Bakery · 1', 'Bread', 'Ticked · 1', 'Milk');
  proxy.close();
});
