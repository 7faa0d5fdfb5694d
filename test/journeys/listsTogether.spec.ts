import { expect, test } from '../support';
import { ListPage, createShoppingSample } from '../support/lists';
import { getText } from '../support/locators';
import { startTcpProxy } from '../support/tcpProxy';

const directions = [
  { actor: 'owner', other: 'partner', name: 'Ada' },
  { actor: 'partner', other: 'owner', name: 'Ben' },
] as const;

for (const { actor, other, name } of directions) {
  test(`Acceptance 3: the ${other} sees the ${actor}'s tick within 10 s`, async ({ newCouple }) => {
    const couple = await newCouple({ samples: [createShoppingSample('Milk', 'Eggs')] });
    const [localList, remoteList] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);

    await localList.getCheckbox('Milk').click();
    await expect(remoteList.getCheckbox('Milk')).toBeChecked({ timeout: 10_000 });
    await expect(remoteList.page.getByRole('img', { name })).toBeVisible();
    await expect(getText(remoteList, '1 of 2 in the basket')).toBeVisible();
    await expect(remoteList.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');

    await remoteList.getCheckbox('Milk').click();
    await expect(localList.getCheckbox('Milk')).not.toBeChecked();
    await expect(localList.page.getByRole('img', { name })).toBeHidden();
  });

  test(`Acceptance 4: what the ${actor} adds offline reaches the ${other} after reconnecting`, async ({ couple }) => {
    const [localList, remoteList] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);
    const banner = localList.page.getByRole('status', { name: 'Offline – changes will sync' });

    await couple[actor].setAirplaneMode(true);
    await localList.addItem('Bread');
    await expect(localList.getCheckbox('Bread')).toBeVisible();
    await expect(banner).toBeVisible();
    await expect(remoteList.getCheckbox('Bread')).toBeHidden();

    await couple[actor].setAirplaneMode(false);
    await expect(remoteList.getCheckbox('Bread')).toBeVisible();
    await expect(banner).toBeHidden();
  });

  test(`Bread that the ${actor} cleared offline stays gone after a kill and a later tick`, async ({ newCouple }) => {
    const couple = await newCouple({ samples: [createShoppingSample('Bread', 'Milk')] });
    const [localList, remoteList] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);

    await couple[actor].setAirplaneMode(true);
    await localList.getCheckbox('Bread').click();
    await localList.getButton('Clear ticked').click();
    await localList.expectRows('Dairy and eggs · 1', 'Milk');
    await remoteList.getCheckbox('Bread').click();
    await couple[actor].restart();
    await ListPage.open(couple[actor]);
    await localList.expectRows('Dairy and eggs · 1', 'Milk');
    await remoteList.expectRows('Dairy and eggs · 1', 'Milk', 'Ticked · 1', 'Bread');

    await couple[actor].setAirplaneMode(false);
    await remoteList.expectRows('Dairy and eggs · 1', 'Milk');
    await remoteList.addItem('Eggs');
    await localList.expectRows('Dairy and eggs · 2', 'Milk', 'Eggs');
  });

  test(`three quick taps by the ${actor} tick the rows aimed at while the ${other} ticks too`, async ({
    newCouple,
  }) => {
    const couple = await newCouple({
      samples: [createShoppingSample('Apples', 'Pears', 'Plums', 'Figs', 'Limes', 'Leeks')],
    });
    const [localList, remoteList] = await Promise.all([ListPage.open(couple[actor]), ListPage.open(couple[other])]);
    await localList.expectRows('Fruit and vegetables · 6', 'Apples', 'Pears', 'Plums', 'Figs', 'Limes', 'Leeks');
    const targets = await Promise.all(
      ['Pears', 'Plums', 'Figs'].map((text) => localList.getCheckbox(text).boundingBox()),
    );
    // Pauses the page's timers, so that the reorder delay cannot expire between taps on a slow machine.
    await localList.page.clock.install();
    await localList.page.clock.pauseAt(Date.now() + 60_000);

    await remoteList.getCheckbox('Apples').click();
    await expect(localList.getCheckbox('Apples')).toBeChecked();
    for (const { x, y } of targets) {
      await localList.page.clock.runFor(1000);
      await localList.page.mouse.click(x + 8, y + 8);
    }

    await localList.page.clock.resume();
    await expect(getText(localList, '4 of 6')).toBeVisible();
    for (const list of [localList, remoteList])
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
  const localList = await ListPage.open(owner);
  await localList.getCheckbox('Milk').click();
  await localList.addItem('Bread');
  await localList.expectRows('Bakery · 1', 'Bread', 'Ticked · 1', 'Milk');
  expect(proxy.getConnectionCount()).toBeGreaterThan(0);
  const remoteList = await ListPage.open(partner);
  await remoteList.expectRows('Dairy and eggs · 1', 'Milk');

  proxy.setStalled(false);
  await remoteList.expectRows('Bakery · 1', 'Bread', 'Ticked · 1', 'Milk');
  proxy.close();
});
