import type { ReactElement } from 'react';
import { ROLE_NAMES } from '@emw/core/records/accounts';
import { destinationsFor, inGroups } from '@/components/kit/navigation/destinations';
import { useShortcuts } from '@/components/kit/navigation/useShortcuts';
import { WaitingCount } from '@/components/kit/navigation/WaitingCount';
import { LeaveDevice } from '@/components/kit/sync/LeaveDevice';
import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LockIcon, ShieldCheckIcon, UserIcon } from '@/constants/icons';
import { useSession } from '@/stores/session';

export default function More(): ReactElement | null {
  const me = useSession((session) => session.me);
  const shortcuts = useShortcuts();
  if (!me) return null;
  const { name, email, role } = me.member;
  const rest = destinationsFor(role).filter((place) => !shortcuts.includes(place));
  return (
    <Screen title="More" eyebrow={me.workspace.name} width="form">
      <ListGroup>
        <ListRow icon={UserIcon} title={name} subtitle={email}>
          <Badge label={ROLE_NAMES[role]} icon={ShieldCheckIcon} />
        </ListRow>
        <ListRow
          href="/account"
          icon={LockIcon}
          title="My account"
          subtitle="Name, email, password and devices"
        />
      </ListGroup>
      {inGroups(rest).map(({ title, members }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {members.map(({ href, label, icon, useCount }) => (
              <ListRow
                key={href}
                href={href}
                title={label}
                icon={icon}
                trailing={useCount && <WaitingCount useCount={useCount} />}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <LeaveDevice way="signOut" />
    </Screen>
  );
}
