import { PRODUCT_NAME } from '../brand';
import type { Article } from './article';
import { HANDOVER_CHECKLIST } from './checklists';
import { QUESTIONS } from './faqs';
import { GUIDES } from './guides';
import { MANUAL } from './manual';
import { PROCEDURES } from './procedures';

export const SHELVES: readonly { title: string; articles: readonly Article[] }[] = [
  { title: 'Manual', articles: MANUAL },
  { title: 'Procedures', articles: [...PROCEDURES, HANDOVER_CHECKLIST] },
  { title: 'Guides and FAQs', articles: [...GUIDES, QUESTIONS] },
];

export const ARTICLES = SHELVES.flatMap(({ articles }) => articles);

export const NOT_A_REPLACEMENT = `${PRODUCT_NAME} does not replace accounting, tax invoicing, route planning, or professional legal, technical and compliance judgment.`;
