import { useSession } from '@/hooks/auth/useSession';
import {
  useServerAction,
  type ActionOptions,
  type ServerAction,
} from '@/hooks/requests/useServerAction';
import { updatePreferences, type PreferenceChanges } from '@/services/firebase/account';

export function useUpdatePreferences(
  options?: ActionOptions<PreferenceChanges, void>,
): ServerAction<PreferenceChanges> {
  const { memberId } = useSession();
  return useServerAction(
    (firebase, changes) => updatePreferences(firebase, memberId, changes),
    options,
  );
}
