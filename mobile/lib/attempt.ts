import { toast } from '@/components/ui/toast';
import { problemOf } from '@/lib/api/problem';

/** Runs a button's work and says so when it fails. Resolves with whether it worked. */
export async function attempt(failure: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    toast.error(failure, problemOf(error).message);
    return false;
  }
}
