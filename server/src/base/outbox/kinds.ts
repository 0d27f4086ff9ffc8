import type { Db } from '../../database/db';
import type { QueuedEmail } from '../../models/emails';
import type { EmailMessage } from '../email';
import type { WriteContext } from '../write/context';

/** An email as it is written for one try. */
export interface Letter extends Omit<EmailMessage, 'to' | 'messageId'> {
  /** For its Message-ID. A mailbox may drop a second email of one name as a repeat. */
  name?: string;
  /** What to send instead if the mail server finds it too large. */
  lighter?(): Promise<Letter>;
  /** In the transaction that records how the try ended. */
  afterTry?(tx: Db, wasSent: boolean): Promise<unknown>;
}

/** What is particular to one kind of email. */
export interface EmailKind<Dependencies> {
  /** Runs at each try, so that a secret made here is stored only as its hash. */
  write(dependencies: Dependencies, email: QueuedEmail): Promise<Letter | 'not_yet' | 'obsolete'>;
  /** For a firm's email whose status or problem has just changed. */
  follow?(context: WriteContext, email: QueuedEmail): Promise<void>;
}
