/** One line of a unit's history. */
export interface TimelineEvent {
  id: string;
  kind: 'request' | 'visit' | 'report';
  at: string;
  title: string;
  /** The request's or the visit's. A report has none. */
  status: string | null;
  /** A request's number or a report's version. */
  number: number | null;
  visitId: string | null;
  requestNumber: number;
}
