import {useState} from 'react';
import AppleLogo from '../../assets/AppleLogo.jsx';
import GoogleLogo from '../../assets/GoogleLogo.jsx';
import Button from '../../components/ui/Button.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import {useAppearance, useColors} from '../../context/appearance.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {requestProviderCredential} from '../../services/signIn.js';

const PROVIDER_LOGOS = {apple: AppleLogo, google: GoogleLogo};

/**
 * "Continue with Apple" or Google, or nothing if no provider is configured. `onCredential` receives the result of
 * `requestProviderCredential`, and an error that it throws is shown below the button.
 */
export default function ProviderSignInButton({onCredential}) {
  const platform = usePlatform();
  const colors = useColors();
  const {colorScheme} = useAppearance();
  const [{isBusy, error}, setState] = useState({isBusy: false});
  const {provider} = platform.platformSignIn;

  async function handlePress() {
    setState({isBusy: true});
    try {
      const result = await requestProviderCredential(platform);
      if (result) {
        await onCredential(result);
      }
      setState({isBusy: false});
    } catch (signInError) {
      setState({isBusy: false, error: signInError});
    }
  }

  if (!provider) {
    return null;
  }
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.or')}
      </Text>
      <Button
        icon={PROVIDER_LOGOS[provider]}
        label={t(`auth.continueWith.${provider}`)}
        isBusy={isBusy}
        style={{backgroundColor: colorScheme === 'dark' ? colors.onHeader : colors.black}}
        onPress={handlePress}
      />
      <ErrorMessage message={error && formatError(error)} />
    </>
  );
}
