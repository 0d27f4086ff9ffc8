import { SUBSCRIPTION_STATUSES } from '@emw/core/records/stored';
import * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { OperatorError } from '../errors';
import { setSubscription, workspaceOwnedBy } from '../services/accounts/workspaces';
import { afterRestore, nameRestoreOwner } from './backup/aftermath';
import { takeBackup } from './backup/take';
import type { Reply } from './mailbox';

type Data = Pick<Dependencies, 'db' | 'files'>;

interface AdminCommand {
  usage: string;
  summary: string;
  /** Returns the work to do, or nothing if the words do not fit the usage. */
  parse(words: string[]): ((data: Data) => Promise<string>) | undefined;
}

export const ADMIN_COMMANDS: Record<string, AdminCommand> = {
  subscription: {
    usage: `subscription <owner email> <${SUBSCRIPTION_STATUSES.join('|')}>`,
    summary: "Set a workspace's subscription.",
    parse([email, wanted, ...rest]) {
      const status = SUBSCRIPTION_STATUSES.find((known) => known === wanted);
      if (!email || !status || rest.length > 0) return undefined;
      return async ({ db }) => {
        const workspace = await workspaceOwnedBy(db, email.toLowerCase());
        await setSubscription({ db, now: () => new Date() }, workspace, status);
        return `The subscription of ${workspace.name} is now: ${status}.`;
      };
    },
  },
  'after-restore': {
    usage: 'after-restore <when the copy was made, such as 2027-01-04T02:00:00Z>',
    summary: 'End access as a restore does, for data that was put back by other means.',
    parse([when = '', ...rest]) {
      if (!z.iso.datetime({ offset: true }).safeParse(when).success || rest.length > 0)
        return undefined;
      return ({ db }) => db.transaction((tx) => afterRestore(tx, when));
    },
  },
  'restore-owner': {
    usage: 'restore-owner <member email>',
    summary: "After a restore, name a workspace's true owner. Its other owners wait for them.",
    parse([email, ...rest]) {
      if (!email || rest.length > 0) return undefined;
      return ({ db }) => nameRestoreOwner(db, email.toLowerCase());
    },
  },
  backup: {
    usage: 'backup <new folder>',
    summary: 'Copy the database and its files. The server may keep running.',
    parse([folder, ...rest]) {
      if (!folder || rest.length > 0) return undefined;
      return async ({ db, files }) =>
        `Backed up to ${folder}. ${await takeBackup(db, files, folder)}`;
    },
  },
};

export const isAdminCommand = (name: string): boolean => Object.hasOwn(ADMIN_COMMANDS, name);

export function parseAdminCommand([name = '', ...words]: string[]): (data: Data) => Promise<Reply> {
  const command = ADMIN_COMMANDS[name];
  const work = command?.parse(words);
  if (!work) throw new OperatorError(`Usage: equipment-workspace ${command?.usage}`);
  return (data) =>
    work(data).then(
      (message) => ({ ok: true, message }),
      (error: Error) => ({ ok: false, message: error.message }),
    );
}
