import type { SupportForm } from '@emw/core/help/support';
import type { Delivery } from '@emw/core/records/emails';
import { refuseIfTroubled, sendEmail } from '../../base/outbox/send';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Actor } from '../../base/actor';

export async function sendSupportMessage(
  dependencies: Dependencies,
  { name, role, workspace, email: replyTo }: Actor,
  { subject, message }: SupportForm,
): Promise<Delivery> {
  const { config } = dependencies;
  if (!config.supportEmail) {
    throw new ApiError(409, 'support_not_set', 'This server has no support address.');
  }
  const delivery = await sendEmail(dependencies, {
    to: config.supportEmail,
    replyTo,
    subject: `Support: ${subject.replace(/\s+/g, ' ')}`,
    text: [
      `From: ${name} <${replyTo}>, ${role}`,
      `Workspace: ${workspace.name} (${workspace.subscriptionStatus})`,
      '',
      message,
    ].join('\n'),
  });
  // Only this answer can tell its writer, whose form then keeps the text.
  if (delivery.status === 'failed') refuseIfTroubled(delivery);
  return delivery;
}
