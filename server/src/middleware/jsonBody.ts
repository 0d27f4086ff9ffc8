import { formatLimit, LIMITS } from '@emw/core/limits';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { ApiError } from '../errors';

const parse = promisify(express.json({ limit: LIMITS.jsonBytes }));

const LONGEST_LIST = 20_000;

/** Zod describes every bad item before it counts them, and millions of items fit in one body. */
function refuseVastLists(body: unknown): void {
  const waiting = [body];
  while (waiting.length > 0) {
    const parts: unknown[] = Object.values(waiting.pop() ?? {});
    if (parts.length > LONGEST_LIST) {
      const message = `A list can hold at most ${formatLimit(LONGEST_LIST)} items.`;
      throw new ApiError(413, 'too_large', message);
    }
    for (const part of parts) if (typeof part === 'object') waiting.push(part);
  }
}

/** Fills `request.body`. */
export async function readJson(request: Request, response: Response): Promise<void> {
  await parse(request, response);
  refuseVastLists(request.body);
}
