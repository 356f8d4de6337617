import {seedList} from '../../dev/factories/lists.js';
import {seedUser} from '../../dev/factories/users.js';
import {openPhone} from '../helpers/browser.js';
import {waitUntil} from '../helpers/waitUntil.js';

async function openList(itemCount) {
  const user = await seedUser();
  await seedList({owner: user, title: 'Groceries', items: Array(itemCount).fill({})});
  const phone = await openPhone({user, hasTouch: true});
  await phone.pressControl('Library', 'tab');
  await phone.pressControl('Lists', 'tab');
  await phone.pressControl(/^Groceries/);
  return phone;
}

async function swipeRowLeft({page, getText}, text, distance) {
  const {x, y, width} = await getText(text).boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', [{x: x + width, y}]);
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    await sendTouch('touchMove', [{x: x + width - distance * fraction, y}]);
  }
  await sendTouch('touchEnd', []);
}

function waitForRaisedRow(textLocator) {
  return waitUntil(async () => {
    const zIndexes = await textLocator
      .locator('xpath=ancestor::*')
      .evaluateAll(elements =>
        elements.map(element => element.computedStyleMap().get('z-index').value),
      );
    expect(zIndexes).toContain(1);
  });
}

/** Holds the row `text` with the mouse, since a browser gives a vertical touch to the scroll view. */
async function dragRow({page, getText}, text, targetY) {
  await getText(text).hover();
  await page.mouse.down();
  await waitForRaisedRow(getText(text));
  await page.mouse.move(page.viewportSize().width / 2 + 20, targetY, {steps: 8});
}

function getItemTexts({page}) {
  return page
    .getByRole('checkbox')
    .evaluateAll(elements => elements.map(({ariaLabel}) => ariaLabel));
}

function expectItemTexts(phone, expectedTexts) {
  return waitUntil(async () => expect(await getItemTexts(phone)).toEqual(expectedTexts));
}

test('a held row drops where it is dragged', async () => {
  const phone = await openList(4);
  const {y, height} = await phone.getText('Item 3').boundingBox();

  await dragRow(phone, 'Item 1', y + height / 2);
  await phone.page.mouse.up();

  await expectItemTexts(phone, ['Item 2', 'Item 3', 'Item 1', 'Item 4']);
});

test('a drag to the bottom edge scrolls the list', async () => {
  const phone = await openList(20);
  const composerBox = await phone.page.getByRole('textbox').boundingBox();

  await dragRow(phone, 'Item 1', composerBox.y - 15);
  await waitUntil(async () =>
    expect((await phone.getText('Item 20').boundingBox()).y).toBeLessThan(composerBox.y - 100),
  );
  await phone.page.mouse.up();

  await waitUntil(async () => expect((await getItemTexts(phone)).at(-1)).toBe('Item 1'));
});

test.each([
  [60, ['Item 1', 'Item 2']],
  [220, ['Item 2']],
])('a left swipe of %d points leaves %j', async (distance, expectedTexts) => {
  const phone = await openList(2);

  await swipeRowLeft(phone, 'Item 1', distance);

  await expectItemTexts(phone, expectedTexts);
});

test('an item that is added below the viewport scrolls into view', async () => {
  const phone = await openList(20);
  await phone.waitForText('Item 20');

  await phone.fillField('Add an item', 'Tea');
  await phone.page.keyboard.press('Enter');

  const composerBox = await phone.page.getByRole('textbox').boundingBox();
  await waitUntil(async () =>
    expect((await phone.getText('Tea').boundingBox()).y).toBeLessThan(composerBox.y - 40),
  );
});

test('the input keeps its focus from one item to the next', async () => {
  const phone = await openList(0);
  await phone.pressControl('Add an item', 'textbox');

  await phone.page.keyboard.type('Tea\nJam\n');

  await expectItemTexts(phone, ['Tea', 'Jam']);
});
