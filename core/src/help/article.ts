/** A heading with its paragraphs, or its numbered steps. A label in “quotes” is one that the app shows. */
export interface Passage {
  title: string;
  paragraphs?: string[];
  steps?: string[];
}

export interface Article {
  /** The last part of its address. */
  slug: string;
  title: string;
  summary: string;
  passages: Passage[];
  /** Addresses of the screens that it is about. A reader sees those that their role may open. */
  screens?: string[];
}
