import express, { type Router } from 'express';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Dependencies } from '../dependencies';
import { openReportLink } from '../services/reports/emailLinks';

/** The PDF of a report that was too large to attach to its email. */
export const reportPages = (dependencies: Dependencies): Router =>
  express.Router().get('/:token', async (request, response) => {
    const { name, path, size } = await openReportLink(dependencies, request.params.token);
    const handle = await open(path);
    response.attachment(name).set('Content-Length', String(size));
    await pipeline(handle.createReadStream(), response);
  });
