import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import {useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import FileSummary from './FileSummary.jsx';
import {ImportedEventCard, SkippedEntryCard} from './PreviewCards.jsx';
import {listPreviewGroups} from './previewGroups.js';

function VisibilitySection({additions, circleId, onChange}) {
  const confidentialCount = circleId ? additions.filter(event => event.isConfidential).length : 0;
  return (
    <>
      <VisibilityPicker circleId={circleId} onChange={onChange} />
      {confidentialCount > 0 && (
        <Banner
          icon={LockClosedIcon}
          message={t('calendarFiles.confidential', {count: confidentialCount})}
        />
      )}
    </>
  );
}

function GroupPicker({groups, selectedName, onChange}) {
  return (
    <View style={styles.groupPicker}>
      <SectionHeader title={t('calendarFiles.contents')} />
      <ChipRow role="radiogroup" aria-label={t('calendarFiles.contents')}>
        {groups.map(({name, items}) => (
          <ChoiceChip
            key={name}
            label={t(`calendarFiles.counts.${name}`, {count: items.length})}
            isSelected={name === selectedName}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="textMuted">
        {t(`calendarFiles.groupHints.${selectedName}`)}
      </Text>
    </View>
  );
}

export default function ImportPreview({fileName, diff, onConfirm, onChooseFile}) {
  const {today} = useRegion();
  const [circleId, setCircleId] = useState(null);
  const [groupName, setGroupName] = useState(null);
  const groups = useMemo(() => listPreviewGroups(diff, today), [diff, today]);
  const group = groups.find(({name}) => name === groupName) ?? groups[0];
  const changeCount = diff.additions.length + diff.updates.length;

  return (
    <>
      <ListContent
        data={group?.items}
        keyExtractor={(item, index) => `${group.name} ${index}`}
        renderItem={({item}) =>
          group.name === 'skipped' ? (
            <SkippedEntryCard entry={item} />
          ) : (
            <ImportedEventCard event={item} chosenCircleId={circleId} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <FileSummary fileName={fileName} diff={diff} />
            {diff.additions.length > 0 && (
              <VisibilitySection
                additions={diff.additions}
                circleId={circleId}
                onChange={setCircleId}
              />
            )}
            {group && (
              <GroupPicker groups={groups} selectedName={group.name} onChange={setGroupName} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CheckIcon}
            color="teal"
            title={t('calendarFiles.upToDateTitle')}
            message={t('calendarFiles.upToDateMessage')}
          />
        }
      />
      <Footer>
        {changeCount > 0 ? (
          <Button
            label={t('calendarFiles.confirm', {count: changeCount})}
            onPress={() => onConfirm(circleId)}
          />
        ) : (
          <Button label={t('calendarFiles.chooseAnotherFile')} onPress={onChooseFile} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  groupPicker: {gap: spacing.xs},
});
