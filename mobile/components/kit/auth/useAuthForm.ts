import type * as z from 'zod';
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions,
} from '@/components/kit/form/useSchemaForm';
import { useServerAddress } from '@/stores/serverAddress';

/** An account form. It needs a server and a connection, and an ended trial never locks it. */
export function useAuthForm<Schema extends z.ZodObject>(
  purpose: string,
  options: Pick<SchemaFormOptions<Schema, undefined>, 'schema' | 'initial' | 'submit'>,
): SchemaForm<Schema, undefined> {
  const form = useSchemaForm({
    ...options,
    offlineReason: `Connection needed to ${purpose}`,
    ignoresWriteLock: true,
  });
  const hasServer = useServerAddress(({ address }) => address !== '');
  return hasServer
    ? form
    : { ...form, blockedReason: 'Set the server address first', submit: () => undefined };
}
