import { useState, type ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import { useField } from '@/components/kit/form/useField';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Row, Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PlusIcon, SearchIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { useSettled } from '@/lib/useSettled';

const SITES_SHOWN = 6;
const CUSTOMERS_SHOWN = 2;
const LOOKS_LIKE_A_NUMBER = /^[\d\s()+./-]+$/;

export const siteTitleOf = ({ labels, name }: Labelled<'site'>): string =>
  joined([labels.customerId, name]);

export const siteDetailOf = ({
  addressText,
  contactName,
  contactPhone,
}: Labelled<'site'>): string =>
  joined([addressText?.replaceAll('\n', ', '), contactName, contactPhone]);

/** What a new site starts with. */
export type NewSite = Partial<Record<'customerId' | 'customerName' | 'contactPhone', string>>;

/** A customer that the firm has already gets another site, and not a twin. */
export function KnownCustomers({
  q,
  onChoose,
}: {
  q: string;
  onChoose: (customerId: string) => void;
}): ReactElement[] | null {
  const customers = useRecords('customer', q ? { q, limit: CUSTOMERS_SHOWN } : null).data;
  if (!q || !customers) return null;
  return customers.map(({ id, name }) => (
    <WriteButton
      key={id}
      label={`New site for ${name}`}
      icon={PlusIcon}
      variant="soft"
      onPress={() => onChoose(id)}
    />
  ));
}

interface SiteFinderProps {
  form: SchemaForm;
  onChosen: () => void;
  onAdd: (site: NewSite) => void;
}

/** Finds the caller's site by whatever they say first, or starts a new one from it. */
export function SiteFinder({ form, onChosen, onAdd }: SiteFinderProps): ReactElement {
  const { onChange, attach, frame } = useField({ form, name: 'siteId' });
  const [typed, setTyped] = useState('');
  const said = typed.trim();
  const q = useSettled(said);
  const sites = useRecords('site', q ? { q, limit: SITES_SHOWN } : null);

  function choose(siteId: string): void {
    onChange(siteId);
    onChosen();
  }

  return (
    <Stack gap="sm">
      <TextField
        ref={attach}
        label="Find the site"
        placeholder="Customer, site, contact or phone"
        icon={SearchIcon}
        autoFocus
        autoCorrect={false}
        value={typed}
        error={frame.error}
        onChangeText={setTyped}
      />
      {q !== '' && (
        <RemoteView remote={sites} quiet>
          {(found) =>
            found.length === 0 ? (
              <Text color="muted">No site found.</Text>
            ) : (
              <ListGroup>
                {found.map((site) => (
                  <ListRow
                    key={site.id}
                    title={siteTitleOf(site)}
                    subtitle={siteDetailOf(site)}
                    onPress={() => choose(site.id)}
                  />
                ))}
              </ListGroup>
            )
          }
        </RemoteView>
      )}
      {q !== '' && sites.loadMore && (
        <Text variant="small" color="muted">
          Type more to find the others.
        </Text>
      )}
      <Row wrap>
        <KnownCustomers q={q} onChoose={(customerId) => onAdd({ customerId })} />
        <WriteButton
          label="New customer and site"
          icon={PlusIcon}
          variant="soft"
          onPress={() =>
            onAdd(LOOKS_LIKE_A_NUMBER.test(said) ? { contactPhone: said } : { customerName: said })
          }
        />
      </Row>
    </Stack>
  );
}
