import { useState, type ReactElement } from 'react';
import { ROLE_NAMES } from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { PROPOSAL_FATES, type ProposalFate, type Unconfirmed } from '@emw/core/records/restore';
import { formatMoney } from '@emw/core/utils/money';
import { joined } from '@emw/core/utils/text';
import { optionsOf } from '@/components/kit/form/options';
import { removeMember } from '@/components/kit/team/removeMember';
import { ChipChoice } from '@/components/ui/Choice';
import { deleteJson, postJson } from '@/lib/api/json';
import { formatDate } from '@/lib/format';
import { WaitingGroup } from './WaitingGroup';

export function WaitingGroups({ waiting }: { waiting: Unconfirmed }): ReactElement {
  const [roles, setRoles] = useState<Record<string, Role>>({});
  const [fates, setFates] = useState<Record<string, ProposalFate>>({});
  return (
    <>
      <WaitingGroup
        title="Members"
        hint="Remove anyone who has left since the backup, and check each role and address."
        items={waiting.members.map((member) => {
          const { id, name, email } = member;
          const role = roles[id] ?? member.role;
          return {
            title: name,
            subtitle: email,
            confirmation: { id, role },
            choice: (
              <ChipChoice
                label="Role"
                options={optionsOf(ROLE_NAMES)}
                value={role}
                onChange={(chosen) => setRoles({ ...roles, [id]: chosen })}
              />
            ),
            ending: { label: 'Remove from team', run: () => removeMember(member) },
          };
        })}
      />
      <WaitingGroup
        title="Invitations"
        hint="Withdraw any that you had withdrawn since the backup."
        items={waiting.invitations.map(({ id, email, role, createdAt }) => ({
          title: email,
          subtitle: joined([ROLE_NAMES[role], `Sent ${formatDate(createdAt)}`]),
          confirmation: { id },
          ending: { label: 'Withdraw', run: () => deleteJson(`/invitations/${id}`) },
        }))}
      />
      <WaitingGroup
        title="Proposals"
        hint="These were unanswered in the backup. Say what has become of each since."
        items={waiting.proposals.map(({ id, number, title, customerEmail, total, currency }) => {
          const status = fates[id] ?? 'sent';
          return {
            title: joined([proposalReferenceOf(number), title]),
            subtitle: joined([formatMoney(total, currency), customerEmail]),
            confirmation: { id, status },
            choice: (
              <ChipChoice
                label="Status"
                options={optionsOf(PROPOSAL_FATES)}
                value={status}
                onChange={(chosen) => setFates({ ...fates, [id]: chosen })}
              />
            ),
          };
        })}
      />
      <WaitingGroup
        title="Incident links"
        hint="Revoke any that was revoked or replaced since the backup."
        items={waiting.incidentLinks.map(({ id, customerName, siteName, unitName, expiresAt }) => ({
          title: joined([customerName, siteName, unitName]),
          subtitle: `Expires ${formatDate(expiresAt)}`,
          confirmation: { id },
          ending: { label: 'Revoke', run: () => postJson(`/incident-links/${id}/revoke`) },
        }))}
      />
    </>
  );
}
