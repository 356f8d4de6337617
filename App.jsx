import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ui/ErrorBoundary.jsx';
import {AppearanceProvider} from './src/context/appearance.jsx';
import {ClockProvider} from './src/context/clock.jsx';
import {FooterHeightProvider} from './src/context/footerHeight.jsx';
import {PendingInviteProvider} from './src/context/pendingInvite.jsx';
import {PlatformContext} from './src/context/platform.js';
import {SignUpDraftProvider} from './src/context/signUpDraft.jsx';
import SessionRouter from './src/navigation/SessionRouter.jsx';

/** `platform` holds the native adapters. `InsetsProvider` supplies the safe-area insets. */
export default function App({platform, InsetsProvider = SafeAreaProvider}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <InsetsProvider>
        <PlatformContext value={platform}>
          <AppearanceProvider>
            <ErrorBoundary>
              <ClockProvider>
                <PendingInviteProvider>
                  <SignUpDraftProvider>
                    <FooterHeightProvider>
                      <SessionRouter />
                    </FooterHeightProvider>
                  </SignUpDraftProvider>
                </PendingInviteProvider>
              </ClockProvider>
            </ErrorBoundary>
          </AppearanceProvider>
        </PlatformContext>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
