import WrenchScrewdriverIcon from 'react-native-heroicons/outline/esm/WrenchScrewdriverIcon.js';
import {t} from '../../locales/i18n.js';
import EmptyState from './EmptyState.jsx';
import Header from './Header.jsx';
import Screen from './Screen.jsx';
import ScrollContent from './ScrollContent.jsx';

export default function FailureScreen({
  title = t('failure.title'),
  message = t('failure.message'),
  onRetry,
}) {
  return (
    <Screen>
      <Header title={t('common.appName')} />
      <ScrollContent>
        <EmptyState
          icon={WrenchScrewdriverIcon}
          color="amber"
          title={title}
          message={message}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}
