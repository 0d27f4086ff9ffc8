import { useState, type ReactElement } from 'react';
import { FormText } from '@/components/kit/form/FormText';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ServerIcon } from '@/constants/icons';
import {
  CAN_CHOOSE_SERVER,
  serverAddressInput,
  setServerAddress,
  useServerAddress,
} from '@/stores/serverAddress';

export function ServerSetting(): ReactElement | null {
  const { address } = useServerAddress();
  const [open, setOpen] = useState(false);
  const form = useSchemaForm({
    schema: serverAddressInput,
    initial: { address },
    offlineReason: null,
    ignoresWriteLock: true,
    submit(values) {
      setServerAddress(values.address);
      setOpen(false);
    },
  });
  if (!CAN_CHOOSE_SERVER) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={ServerIcon}
          title="Server address"
          subtitle={address || 'Not set yet'}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      <Sheet
        visible={open}
        title="Your firm's server"
        onClose={() => setOpen(false)}
        footer={<SubmitButton form={form} label="Save" />}
      >
        <FormText
          form={form}
          name="address"
          kind="url"
          hint="The address that your office opens in a browser."
        />
      </Sheet>
    </>
  );
}
