import {StyleSheet, View} from 'react-native';
import ArchiveBoxArrowDownIcon from 'react-native-heroicons/outline/esm/ArchiveBoxArrowDownIcon.js';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

/** The part of the bar that each step fills. */
const STEP_RANGES = {records: [0.05, 0.2], images: [0.2, 0.9], archive: [0.9, 1]};

export default function ExportProgress({progress: {step, fraction}}) {
  const [start, end] = STEP_RANGES[step];
  const label = t(`account.exportSteps.${step}`);
  return (
    <EmptyState
      icon={ArchiveBoxArrowDownIcon}
      color="blue"
      title={t('account.exportingTitle')}
      message={t('account.exportingMessage')}>
      <View style={styles.progress}>
        <ProgressBar
          fraction={start + fraction * (end - start)}
          label={label}
          color="blue"
          trackColor="border"
        />
        <Text variant="captionStrong" color="textMuted" align="center">
          {label}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: spacing.md, paddingTop: spacing.sm},
});
