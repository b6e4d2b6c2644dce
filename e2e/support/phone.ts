import { PASSWORD } from '@kitesurf/kit/seed';
import { expect, type Locator, type Page } from '@playwright/test';

/** One rider's app in a phone-sized browser. */
export class Phone {
  readonly consoleErrors = [];
  readonly pendingRequests = new Set();
  private readonly expectedFailures = [];

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack));
    page.on('console', (message) => {
      const isExpected = this.expectedFailures.some((text) => message.text().includes(text));
      if (message.type() === 'error' && !isExpected) {
        this.consoleErrors.push(`${message.text()} ${message.location().url}`);
      }
    });
  }

  /** Chromium logs each refused request as an error, so a test names the statuses that it causes. */
  expectRefusal(status) {
    this.expectedFailures.push(
      `Failed to load resource: the server responded with a status of ${status}`,
    );
  }

  async open(path = '/') {
    await this.page.goto('about:blank');
    this.pendingRequests.clear();
    await this.page.goto(this.appUrl + path);
  }

  getByRole(role, name, scope: Page | Locator = this.page) {
    return scope.getByRole(role, { name, exact: true });
  }

  /** Covered screens stay in the document, so this skips text that is not shown. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  get banners() {
    return this.page.getByLabel('System notifications').locator('button');
  }

  async tap(name, scope?) {
    await this.getByRole('button', name, scope).click();
  }

  async choose(name) {
    await this.getByRole('radio', name).click();
  }

  async fill(label, text) {
    await this.getByRole('textbox', label).fill(text);
  }

  async openTab(name) {
    await this.getByRole('tab', name).click();
  }

  async openLink(text) {
    await this.page.getByRole('link').filter({ hasText: text }).first().click();
  }

  async chooseCity(name) {
    await this.fill('Search cities', name);
    await this.sheet
      .getByRole('button', { name: new RegExp(`^${name} (?!Your city)`) })
      .first()
      .click();
  }

  async signIn(email) {
    await this.fill('Email', email);
    await this.fill('Password', PASSWORD);
    await this.tap('Sign in');
  }

  /** Lists recycle their rows, so the document's order is not the order on screen. */
  listTextsFromTop(pattern) {
    return this.getText(pattern).evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  }

  async sendMessage(text) {
    await this.fill('Message', text);
    await this.tap('Send');
  }

  async pickFiles(buttonName, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await chooser).setFiles(files);
  }

  /** Holds a finger on `from`, and drags it to `to` if given. */
  async holdTouch(from, to?) {
    const devtools = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [from]);
    await this.page.waitForTimeout(900);
    for (let step = 1; to && step <= 12; step++) {
      await sendTouch('touchMove', [{ x: from.x + ((to.x - from.x) * step) / 12, y: to.y }]);
      await this.page.waitForTimeout(50);
    }
    await sendTouch('touchEnd', []);
  }

  /** The app's own files stay available, as they do on a phone. */
  async goOffline() {
    this.expectedFailures.push('net::ERR_INTERNET_DISCONNECTED');
    await this.page.route(`${this.appUrl}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium treats a page served this way as public, and asks before it calls the test's server.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** The server handles the next matching write, but its reply never arrives. */
  async loseNextReply(url) {
    this.expectedFailures.push('net::ERR_CONNECTION_RESET');
    await this.page.route(
      url,
      async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      },
      { times: 1 },
    );
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  async waitUntilSaved(text) {
    await expect.poll(async () => (await this.readStorage()).includes(text)).toBe(true);
  }
}
