import type { BrowserContext, FileChooser, Page, Response, Route } from '@playwright/test';
import sharp from 'sharp';
import type { TestMember } from '../../server/test/support/client';
import { vacate } from './browsers';
import type { Oracle } from './oracle';
import { Tab } from './tab';

const API = '**/api/**';

/** A member with one browser: its tabs, and its link to the server. */
export class Person {
  readonly tabs: Tab[] = [];
  isOffline = false;
  private photos = 0;
  private picking?: Promise<unknown>;
  private readonly stopListening: (() => void)[] = [];

  constructor(
    readonly name: string,
    /** The address at which their day starts. */
    readonly workplace: string,
    private readonly member: TestMember,
    private readonly context: BrowserContext,
    private readonly oracle: Oracle,
  ) {}

  /** With the session that the app keeps after a sign-in, which saves each walk three of them. */
  async arrive() {
    const { token, email } = this.member;
    const [me] = await Promise.all([this.member.get('/me'), vacate(this.context)]);
    const session = { stage: 'member', token, email, me, expired: false, removed: false };
    const [page] = this.context.pages();
    await page.evaluate((text) => localStorage.setItem('session', text), JSON.stringify(session));
    const tab = this.addTab(this.name, page);
    await page.goto(this.workplace);
    return tab;
  }

  async openInSecondTab(path: string) {
    const page = this.context.pages()[1] ?? (await this.context.newPage());
    const tab = this.tabs[1] ?? this.addTab(`${this.name} (tab 2)`, page);
    await page.goto(path);
    return tab;
  }

  /** The browser goes on to the next walk. */
  leave() {
    this.stopListening.forEach((stop) => stop());
  }

  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.context.setOffline(isOffline);
  }

  /** The next write reaches the server, and its answer does not come back. */
  async loseNextAnswer() {
    await this.keepAnswers();
    let isLost = false;
    await this.context.route(API, async (route: Route) => {
      if (isLost || this.isOffline || route.request().method() === 'GET') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  async hasPickedPhoto() {
    const { picking } = this;
    this.picking = undefined;
    await picking;
    return picking !== undefined;
  }

  keepAnswers() {
    return this.context.unrouteAll({ behavior: 'wait' });
  }

  private addTab(name: string, page: Page) {
    const listeners = {
      pageerror: (error: Error) => this.oracle.broke(`${name}'s app threw: ${error.stack}`),
      filechooser: (chooser: FileChooser) => {
        this.picking = this.newPhoto().then((photo) => chooser.setFiles(photo));
        // The sheet that asked for it may have closed.
        this.picking = this.picking.catch(() => undefined);
      },
      response: (response: Response) => this.hear(response),
    };
    for (const [event, listener] of Object.entries(listeners) as [any, any][]) {
      page.on(event, listener);
      this.stopListening.push(() => page.off(event, listener));
    }
    const tab = new Tab(this.name, name, page);
    this.tabs.push(tab);
    return tab;
  }

  private async newPhoto() {
    const size = { width: 64 + this.photos++, height: 48 + this.name.length };
    const picture = sharp({ create: { ...size, channels: 3, background: 'teal' } });
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
  }

  private async hear(response: Response) {
    const request = `${response.request().method()} ${new URL(response.url()).pathname}`;
    if (response.ok() && request !== 'POST /api/sync') return;
    // A reload can take the body with it. The Sync center is read at the end all the same.
    const body = await response.json().catch(() => ({}));
    this.oracle.answered(this.name, request, response.status(), body);
  }
}
