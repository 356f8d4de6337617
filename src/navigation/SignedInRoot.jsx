import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import OverlayHost from '../components/ui/OverlayHost.jsx';
import {SessionContext} from '../context/session.js';
import ProfileGate from '../screens/auth/ProfileGate.jsx';
import AvailabilitySync from '../screens/availability/AvailabilitySync.jsx';
import AppLockGate from '../screens/lock/AppLockGate.jsx';
import SignedInStack from './SignedInStack.jsx';

function createQueryClient() {
  // A failed request reaches its screen at once; React Query neither pauses it while offline nor retries it.
  const options = {networkMode: 'always', retry: false};
  return new QueryClient({defaultOptions: {queries: options, mutations: {...options, gcTime: 0}}});
}

export default function SignedInRoot({session}) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={queryClient}>
          <AvailabilitySync />
          <AppLockGate>
            <OverlayHost>
              <ProfileGate>
                <SignedInStack />
              </ProfileGate>
            </OverlayHost>
          </AppLockGate>
        </QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
