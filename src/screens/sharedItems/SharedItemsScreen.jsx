import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ShieldCheckIcon from 'react-native-heroicons/outline/esm/ShieldCheckIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectAreCirclesLoading, selectCircles, selectOwnMemberships} from '../../store/circles.js';
import {spacing} from '../../theme.js';
import SharedItemList from './SharedItemList.jsx';

/** The user's circles, followed by those that they have left, which have `isFormer`. */
function usePresentAndFormerCircles() {
  const circles = useSelector(selectCircles);
  const formerCircles = useSelector(selectOwnMemberships)
    .filter(({status}) => status !== 'active')
    .map(({circleId, circleName}) => ({
      id: circleId,
      name: circleName ?? t('visibility.formerCircle'),
      color: 'private',
      isFormer: true,
    }));
  return [...circles, ...formerCircles];
}

export default function SharedItemsScreen() {
  const circles = usePresentAndFormerCircles();
  const isLoading = useSelector(selectAreCirclesLoading);
  const [selectedId, setSelectedId] = useState(null);
  const selectedCircle = circles.find(({id}) => id === selectedId) ?? circles[0];

  return (
    <Screen>
      <Header
        title={t('sharedItems.title')}
        subtitle={t('sharedItems.subtitle')}
        leading={<BackButton />}
      />
      {selectedCircle ? (
        <>
          <View role="radiogroup" aria-label={t('sharedItems.circle')}>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.chips}>
              {circles.map(({id, name, color, isFormer}) => (
                <ChoiceChip
                  key={id}
                  label={isFormer ? t('sharedItems.formerCircleName', {name}) : name}
                  color={color}
                  isSelected={id === selectedCircle.id}
                  onPress={() => setSelectedId(id)}
                />
              ))}
            </ScrollView>
          </View>
          <SharedItemList key={selectedCircle.id} circle={selectedCircle} />
        </>
      ) : (
        <ScrollContent>
          {isLoading ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon={ShieldCheckIcon}
              color="teal"
              title={t('sharedItems.noCirclesTitle')}
              message={t('sharedItems.noCirclesMessage')}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
