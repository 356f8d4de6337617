import {startNetworkProxy} from '../networkProxy.js';

export const PHONE_VIEWPORT = {width: 390, height: 844};

const ACTION_TIMEOUT_MS = 45_000;

/** Messages that come from the browser renderer or from being offline, and so say nothing about the app. */
const EXPECTED_CONSOLE_PATTERN =
  /useNativeDriver|props\.pointerEvents is deprecated|style props are deprecated|BackHandler is not supported|Failed to load resource|@firebase\/firestore.*(WebChannelConnection|Could not reach)/s;

/** Opens the preview as one phone with its own storage and network, signed in as `user` if given. */
export async function openPhone({
  browser,
  url,
  user,
  timeZone = 'UTC',
  locale = 'en-GB',
  ...contextOptions
}) {
  const proxy = await startNetworkProxy();
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    timezoneId: timeZone,
    locale,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
    ...contextOptions,
  });
  context.on('close', proxy.close);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const consoleErrors = [];
  let isOnline = true;

  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !EXPECTED_CONSOLE_PATTERN.test(message.text())
    ) {
      consoleErrors.push(message.text());
    }
  });

  function loadApp(parameters) {
    return page.goto(
      `${url}?${new URLSearchParams({ports: JSON.stringify(proxy.ports), ...parameters})}`,
    );
  }

  const getText = text => page.getByText(text, {exact: true}).filter({visible: true});
  const pressControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true}).first().click();
  const fillField = (name, text) => page.getByRole('textbox', {name, exact: true}).fill(text);

  await loadApp(user && {user: user.id});

  return {
    page,
    proxy,
    consoleErrors,
    getText,
    pressControl,
    fillField,
    waitForText: text => getText(text).first().waitFor(),
    /** Presses the button `name`, and enters `value` in the date or time picker that it opens. */
    async pickDateTime(name, value) {
      await pressControl(name);
      await fillField('Picker value', value);
      await pressControl('Done');
    },
    async setOnline(isNowOnline) {
      isOnline = isNowOnline;
      proxy.setMode(isOnline ? 'online' : 'offline');
      await page.evaluate(
        isConnected => window.platform.connectivity.setConnected(isConnected),
        isOnline,
      );
    },
    restartApp: () => loadApp(!isOnline && {offline: ''}),
    close: () => context.close(),
  };
}
