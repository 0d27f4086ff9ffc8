import type { SupportForm } from '@emw/core/help/support';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Actor } from '../../base/actor';

export async function sendSupportMessage(
  { config, email }: Dependencies,
  { name, role, workspace, email: replyTo }: Actor,
  { subject, message }: SupportForm,
): Promise<void> {
  if (!config.supportEmail) {
    throw new ApiError(409, 'support_not_set', 'This server has no support address.');
  }
  await email.send({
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
}
