import {useNavigation} from '@react-navigation/native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import {useSelector} from 'react-redux';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Button from '../../components/ui/Button.jsx';
import Chip from '../../components/ui/Chip.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsOffline, selectUnsentCount} from '../../store/syncStatus.js';

/** Offline, `SyncIndicator` shows the count. */
function SyncProgressChip() {
  const unsentCount = useSelector(selectUnsentCount);
  const isOffline = useSelector(selectIsOffline);
  if (unsentCount === 0) {
    return <Chip icon={CheckIcon} color="success" label={t('calendarFiles.synced')} />;
  }
  return isOffline ? null : (
    <Chip icon={ArrowPathIcon} label={t('calendarFiles.syncing', {count: unsentCount})} />
  );
}

export default function ImportResult({diff, onUndo}) {
  const navigation = useNavigation();
  const counts = {
    added: diff.additions.length,
    updated: diff.updates.length,
    skipped: diff.skippedEntries.length,
  };
  const summary = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`calendarFiles.counts.${name}`, {count}))
    .join(' · ');

  return (
    <>
      <SyncIndicator />
      <ScrollContent>
        <EmptyState
          icon={CheckIcon}
          color="teal"
          title={t('calendarFiles.doneTitle')}
          message={summary}>
          <SyncProgressChip />
        </EmptyState>
      </ScrollContent>
      <Footer>
        <Button
          label={t('calendarFiles.viewCalendar')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Calendar'})}
        />
        <Button variant="secondary" label={t('calendarFiles.undo')} onPress={onUndo} />
      </Footer>
    </>
  );
}
