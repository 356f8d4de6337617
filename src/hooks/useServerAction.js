import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '../components/ui/toasts.js';
import {useSession} from '../context/session.js';
import {formatError} from '../locales/phrases.js';

/** Returns a mutation that runs `serviceFunction(session, argument)`, and shows its failure in a toast. */
export function useServerAction(serviceFunction, mutationOptions) {
  const session = useSession();
  return useMutation({
    mutationFn: argument => serviceFunction(session, argument),
    onError: error => showErrorToast(formatError(error)),
    ...mutationOptions,
  });
}
