import { useState, type ReactElement } from 'react';
import { OFFICE_ROLES } from '@emw/core/records/define';
import type { IncidentLink, NewIncidentLink } from '@emw/core/records/incidents';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import type { ButtonVariant } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { LinkIcon, PlusIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { useRole } from '@/stores/session';
import { IncidentLinkCard } from './IncidentLinkCard';
import { IssuedLinkSheet, NewLinkSheet } from './IncidentLinkSheets';

/** The active links of a site, or of one of its units, for the office. */
export function IncidentLinkSection({
  siteId,
  unitId,
}: {
  siteId: string;
  unitId?: string;
}): ReactElement | null {
  const place = { siteId, equipmentId: unitId };
  const isShown = OFFICE_ROLES.includes(useRole());
  const list = useRemoteList<IncidentLink>(isShown ? '/incident-links' : null, place);
  const [sheet, setSheet] = useState<'new' | NewIncidentLink | null>(null);
  if (!isShown) return null;

  const count = list.data?.length || undefined;
  const close = (): void => setSheet(null);
  const add = (variant: ButtonVariant): ReactElement => (
    <WriteButton
      label="New link"
      icon={PlusIcon}
      variant={variant}
      onPress={() => setSheet('new')}
    />
  );
  return (
    <Section title="Incident links" count={count} action={count && add('soft')}>
      <RemoteCards
        list={list}
        quiet={list.offline}
        card={(link) => <IncidentLinkCard link={link} onReplaced={setSheet} />}
        empty={
          <EmptyState
            icon={LinkIcon}
            title="No active links"
            message={`With a link, the customer reports a problem with this ${unitId ? 'unit' : 'site'} and needs no account.`}
            action={add('primary')}
          />
        }
      />
      {sheet === 'new' && <NewLinkSheet place={place} onCreated={setSheet} onClose={close} />}
      {sheet && sheet !== 'new' && <IssuedLinkSheet link={sheet} onClose={close} />}
    </Section>
  );
}
