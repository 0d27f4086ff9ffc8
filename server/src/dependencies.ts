import type { BackupStatus } from '@emw/core/business/backups';
import type { TrialLimits } from '@emw/core/rules/trial';
import type { Change } from '@emw/core/sync/wire';
import type { WriteSteps } from './base/write/context';
import type { Db } from './database/db';
import type { EmailSender } from './base/email';
import type { EmailKind } from './base/outbox/kinds';
import type { FileStore } from './base/files/store';

export interface AppSettings {
  /** The address used in links, without a trailing slash. */
  publicUrl: string;
  /** True in the demo and in tests, where the app may switch its own subscription. */
  demo: boolean;
  /** With `invited`, only the first workspace can be created, and others need an invitation. */
  signup: 'open' | 'invited';
  /** How many proxies stand in front of the server. */
  trustedProxies: number;
  /** Where the support form's messages go. */
  supportEmail?: string;
  /** What a workspace without a subscription may use. */
  trialLimits: TrialLimits;
  webAppDir: string;
}

export interface Topics extends WriteSteps {
  /** The emails that are written at each try, by their kind. */
  emails: Record<string, EmailKind<Dependencies>>;
  /** Once a sync's changes are committed, and before its copies are read. */
  afterBatch(dependencies: Dependencies, workspaceId: string, changes: Change[]): Promise<void>;
}

export interface Dependencies {
  db: Db;
  config: AppSettings;
  now(): Date;
  email: EmailSender;
  files: FileStore;
  topics: Topics;
  backups?: { status(now: Date): Promise<BackupStatus> };
  log(line: string): void;
}
