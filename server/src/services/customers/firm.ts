import { subscriptionStatusAt } from '@emw/core/rules/trial';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import type { Writer } from '../../base/write/context';

export type Firm = Row<'workspace'>;

/** The same for a link that expired, was revoked or withdrawn, or never existed. */
export const linkInactive = (): ApiError =>
  new ApiError(410, 'link_inactive', 'This link is no longer active');

/** Without a subscription nothing can be written, so the customer is sent to the firm itself. */
export class FirmUnavailable extends ApiError {
  constructor(readonly firm: Firm) {
    super(402, 'subscription_required', `Please contact ${firm.name} directly`);
  }
}

/** The firm behind a customer's link. */
export async function openFirm({ now }: Dependencies, rows: RowCache): Promise<Firm> {
  const [firm] = await rows.loadIds('workspace', [rows.workspaceId]);
  if (!firm) throw linkInactive();
  if (subscriptionStatusAt(firm, now()) === 'expired') throw new FirmUnavailable(firm);
  return firm;
}

/** A customer's page writes with the office's rights, for no member. */
export const customerOf = ({ id }: Firm): Writer => ({
  workspaceId: id,
  memberId: null,
  role: 'office',
});
