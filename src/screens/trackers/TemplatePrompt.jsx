import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ChartBarIcon from 'react-native-heroicons/outline/esm/ChartBarIcon.js';
import Button from '../../components/ui/Button.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {TRACKER_TEMPLATES} from './templates.js';
import TrackerIcon from './TrackerIcon.jsx';
import {formatGoal} from './trackerPhrases.js';
import {useNumberFormatter} from './useNumberFormatter.js';

/** The empty state of the Trackers tab. */
export default function TemplatePrompt() {
  const navigation = useNavigation();
  const {formatNumber} = useNumberFormatter();
  return (
    <View style={styles.container}>
      <PromptCard
        icon={ChartBarIcon}
        color="teal"
        title={t('trackers.emptyTitle')}
        message={t('trackers.emptyMessage')}>
        <Button
          label={t('trackers.createOwn')}
          onPress={() => navigation.navigate('TrackerForm')}
        />
      </PromptCard>
      <SectionHeader title={t('trackers.templatesTitle')} />
      <RowGroup>
        {TRACKER_TEMPLATES.map(template => (
          <Row
            key={template.name}
            leading={<TrackerIcon tracker={template} />}
            title={template.name}
            subtitle={formatGoal(template, formatNumber)}
            onPress={() => navigation.navigate('TrackerForm', {template})}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
