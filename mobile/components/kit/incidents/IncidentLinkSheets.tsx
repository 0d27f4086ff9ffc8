import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  incidentLinkForm,
  type IncidentLinkForm,
  type NewIncidentLink,
} from '@emw/core/records/incidents';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { attempt } from '@/lib/attempt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CheckIcon, CopyIcon, ShareIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { inWorkspaceZone } from '@/lib/format';
import { copyText, shareText } from '@/lib/platform/share';

const USUAL_LIFE = { days: 90 };

interface NewLinkSheetProps {
  place: Partial<IncidentLinkForm>;
  onCreated: (link: NewIncidentLink) => void;
  onClose: () => void;
}

export function NewLinkSheet({ place, onCreated, onClose }: NewLinkSheetProps): ReactElement {
  const expiry = inWorkspaceZone().plus(USUAL_LIFE).endOf('day').startOf('minute');
  const form = useSchemaForm({
    schema: incidentLinkForm,
    initial: { ...place, expiresAt: expiry.toJSDate().toISOString() },
    submit: async (values) => onCreated(await postJson('/incident-links', values)),
  });
  return (
    <FormSheet form={form} title="New incident link" submitLabel="Create link" onClose={onClose}>
      <Text color="muted">
        Anyone with the link can report a problem here, after confirming their email. They see only
        the name of the {place.equipmentId ? 'site and the unit' : 'site'}.
      </Text>
      <FormDateTime form={form} name="expiresAt" />
    </FormSheet>
  );
}

export function IssuedLinkSheet({
  link: { url },
  onClose,
}: {
  link: NewIncidentLink;
  onClose: () => void;
}): ReactElement {
  const [isCopied, setCopied] = useState(false);
  const copy = (): void =>
    void attempt('The link was not copied', () => copyText(url)).then(setCopied);
  const share = (): void => void attempt('The link was not shared', () => shareText(url));
  const buttons = (
    <>
      <Button
        label={isCopied ? 'Copied' : 'Copy link'}
        icon={isCopied ? CheckIcon : CopyIcon}
        size="large"
        onPress={copy}
      />
      {Platform.OS !== 'web' && (
        <Button label="Share link" icon={ShareIcon} variant="secondary" onPress={share} />
      )}
    </>
  );
  return (
    <Sheet visible title="The link is ready" onClose={onClose} footer={buttons}>
      <Banner
        tone="warning"
        message="It is shown only this once, so pass it on now. If it gets lost, use Replace link."
      />
      <TextField label="Link" value={url} readOnly multiline selectTextOnFocus />
    </Sheet>
  );
}
