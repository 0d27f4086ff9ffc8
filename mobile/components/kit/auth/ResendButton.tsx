import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { MailIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { useOnline } from '@/stores/connection';

export function ResendButton({ send }: { send: () => Promise<void> }): ReactElement {
  const online = useOnline();
  const sending = useMutation({
    mutationFn: () => send(),
    onSuccess: () => toast.success('A new code is on its way'),
    onError: (error) => toast.error('The code was not sent', problemOf(error).message),
  });
  return (
    <Button
      label="Resend code"
      icon={MailIcon}
      variant="secondary"
      busy={sending.isPending}
      disabled={!online}
      onPress={() => sending.mutate()}
    />
  );
}
