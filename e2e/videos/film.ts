import type { Locator, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { palette } from '../../core/src/brand';
import { HELP_VIDEOS_DIR } from '../../server/src/paths';

export const FILMED_PHONE = {
  viewport: { width: 390, height: 700 },
  deviceScaleFactor: 1.5,
  hasTouch: true,
};

const SECONDS_PER_WORD = 0.32;
const KEYSTROKES_SHOWN = 6;
/** Below the picture, so that a caption never covers the button that it speaks of. */
const CAPTION_BAND_PX = 170;

const timestamp = (seconds: number) => new Date(seconds * 1000).toISOString().slice(11, 23);

/**
 * Films a page one screenshot at a time, each with a set duration, so that the pace and the
 * captions come out the same on a fast machine and a slow one.
 */
export class Film {
  private frames: { picture: Buffer; seconds: number }[] = [];
  private cues: string[] = [];
  private elapsed = 0;

  constructor(private page: Page) {}

  async hold(seconds: number) {
    const picture = await this.page.screenshot({ animations: 'disabled' });
    this.frames.push({ picture, seconds });
    this.elapsed += seconds;
  }

  /** Shows the caption during the action, and for as long as it takes to read. */
  async scene(caption: string, action?: () => Promise<unknown>) {
    const start = this.elapsed;
    await action?.();
    const readingTime = caption.split(' ').length * SECONDS_PER_WORD;
    await this.hold(Math.max(1.2, readingTime - (this.elapsed - start)));
    this.cues.push(`${timestamp(start)} --> ${timestamp(this.elapsed)}\n${caption}`);
  }

  async tap(target: Locator) {
    await target.click({ trial: true });
    await target.evaluate((element) => {
      element.scrollIntoView({ block: 'center' });
      const { x, y, width, height } = element.getBoundingClientRect();
      const ring = Object.assign(document.createElement('div'), { id: 'finger' });
      ring.style.cssText = `position: fixed; z-index: 99999; pointer-events: none; width: 44px; height: 44px;
        left: ${x + width / 2 - 25}px; top: ${y + height / 2 - 25}px;
        border: 3px solid orange; border-radius: 50%; background: #ffa50055`;
      document.body.append(ring);
    });
    await this.hold(1.1);
    await this.page.locator('#finger').evaluate((ring) => ring.remove());
    await target.click();
  }

  async type(field: Locator, text: string) {
    await this.tap(field);
    const stride = Math.ceil(text.length / KEYSTROKES_SHOWN);
    for (let at = 0; at < text.length; at += stride) {
      await this.page.keyboard.type(text.slice(at, at + stride));
      await this.hold(0.2);
    }
  }

  async sign(pad: Locator) {
    await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, height } = (await pad.boundingBox())!;
    const { mouse } = this.page;
    const pointAt = (turn: number): [number, number] => [
      x + 50 + turn * 7 + Math.cos(turn) * 16,
      y + height / 2 + Math.sin(turn) * (38 - turn) * Math.cos(turn / 4),
    ];
    await mouse.move(...pointAt(0));
    await mouse.down();
    for (let step = 1; step <= 60; step++) {
      await mouse.move(...pointAt(step / 2));
      if (step % 10 === 0) await this.hold(0.2);
    }
    await mouse.up();
  }

  async save(slug: string) {
    const folder = await mkdtemp(join(tmpdir(), 'emw-film-'));
    const script = ['ffconcat version 1.0'];
    for (const [index, { picture, seconds }] of this.frames.entries()) {
      await writeFile(join(folder, `${index}.png`), picture);
      script.push(`file ${index}.png`, `duration ${seconds}`);
    }
    // ffmpeg ignores the last duration unless another frame follows it.
    script.push(script.at(-2)!);
    await writeFile(join(folder, 'frames.txt'), script.join('\n'));
    execFileSync('ffmpeg', [
      ...['-v', 'error', '-y', '-i', join(folder, 'frames.txt')],
      ...['-vf', `fps=10,pad=ceil(iw/2)*2:ih+${CAPTION_BAND_PX}:0:0:${palette.night}`],
      ...['-c:v', 'libx264', '-preset', 'slow', '-crf', '28', '-pix_fmt', 'yuv420p'],
      ...['-movflags', '+faststart', join(HELP_VIDEOS_DIR, `${slug}.mp4`)],
    ]);
    await writeFile(join(HELP_VIDEOS_DIR, `${slug}.vtt`), `WEBVTT\n\n${this.cues.join('\n\n')}\n`);
    await rm(folder, { recursive: true });
  }
}
