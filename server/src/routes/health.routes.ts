import { sql } from 'drizzle-orm';
import { defineRoute } from './define';

export const healthRoutes = [
  defineRoute('GET /health', {
    access: 'public',
    async handle({ db }) {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  }),
];
