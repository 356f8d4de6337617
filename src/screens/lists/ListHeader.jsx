import {StyleSheet, View} from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/esm/EllipsisHorizontalIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsFormerCircle} from '../../store/circles.js';
import {selectListProgress} from '../../store/lists.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import {useOwnership} from '../library/useOwnership.js';
import {useListMenu} from './useListMenu.js';

function formatSubtitle(list, {circle, isFormerCircle}) {
  const type = t(`lists.types.${list.type}`);
  if (circle) {
    return t('lists.sharedSubtitle', {type, circleName: circle.name});
  }
  if (!list.circleId) {
    return t('lists.privateSubtitle', {type});
  }
  return isFormerCircle ? t('lists.formerCircleSubtitle', {type}) : type;
}

export default function ListHeader({list}) {
  const {circle} = useOwnership(list);
  const isFormerCircle = useSelector(state => selectIsFormerCircle(state, list.circleId));
  const {doneCount, itemCount} = useSelector(state => selectListProgress(state, list.id));
  const showListMenu = useListMenu(list);

  return (
    <Header
      title={list.title}
      subtitle={formatSubtitle(list, {circle, isFormerCircle})}
      leading={<BackButton />}
      actions={
        <IconButton
          icon={EllipsisHorizontalIcon}
          label={t('common.moreOptions')}
          onPress={showListMenu}
        />
      }>
      {itemCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={doneCount / itemCount}
            label={t('lists.progressLabel')}
            color="accent"
            trackColor="headerControl"
            style={styles.bar}
          />
          <Text
            variant="captionStrong"
            color="onHeader"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('lists.progress', {doneCount, itemCount})}
          </Text>
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  bar: {flex: 1},
});
