import { palette, PRODUCT_NAME } from '@emw/core/brand';
import {
  downloadPathOf,
  DOWNLOADS,
  playerPathOf,
  VIDEOS,
  VIDEOS_PATH,
  type DownloadName,
  type Video,
} from '@emw/core/help/media';
import { COLUMN_GROUPS, REGISTER_COLUMNS } from '@emw/core/records/registerFile';
import { COMMISSIONING_TEMPLATE, SERVICE_TEMPLATE } from '@emw/core/records/starterTemplates';
import express, { type Router } from 'express';
import { once } from 'es-toolkit';
import { buffer } from 'node:stream/consumers';
import { HELP_VIDEOS_DIR } from '../paths';
import { csvChunks } from '../base/files/csv';
import { checklistPdfOf } from '../services/help/checklistPdf';

// A new unit has no label code yet, and is not retired.
const { exported: _, ...SHEET_GROUPS } = COLUMN_GROUPS;
const HEADERS = Object.values(SHEET_GROUPS)
  .flat()
  .map((field) => REGISTER_COLUMNS[field]);

const MAKERS: Record<DownloadName, () => Promise<Buffer>> = {
  'import-sheet.csv': () =>
    buffer(csvChunks(Object.fromEntries(HEADERS.map((header) => [header, () => null])), [])),
  'service-checklist.pdf': () => checklistPdfOf(SERVICE_TEMPLATE),
  'commissioning-checklist.pdf': () => checklistPdfOf(COMMISSIONING_TEMPLATE),
};

const playerPageOf = ({ slug, title }: Video): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${PRODUCT_NAME}</title>
<style>
  body { margin: 0; background: ${palette.page}; color: ${palette.ink}; font: 16px/1.4 system-ui, sans-serif; }
  main { display: grid; justify-items: center; gap: 8px; padding: 12px 16px; }
  h1 { margin: 0; font-size: 20px; text-align: center; }
  video { max-width: 100%; max-height: calc(100dvh - 112px); border-radius: 12px; background: ${palette.night}; }
  ::cue { font-size: 16px; background: ${palette.night}; }
  a { padding: 12px; color: ${palette.forest}; font-weight: 600; }
</style>
<main>
  <h1>${title}</h1>
  <video src="${slug}.mp4" controls playsinline autoplay muted>
    <track kind="captions" src="${slug}.vtt" srclang="en" label="English" default>
  </video>
  <a href="${slug}.mp4" download>Download the video</a>
</main>
</html>`;

/** Help's videos and blank templates. They hold no workspace's data, so they need no sign-in. */
export function helpPages(): Router {
  const router = express.Router();
  for (const video of VIDEOS) {
    router.get(playerPathOf(video), (_request, response) => response.send(playerPageOf(video)));
  }
  for (const { name } of DOWNLOADS) {
    const make = once(MAKERS[name]);
    router.get(downloadPathOf(name), async (_request, response) => {
      const bytes = await make();
      response.attachment(name).send(bytes);
    });
  }
  return router.use(VIDEOS_PATH, express.static(HELP_VIDEOS_DIR, { redirect: false }));
}
