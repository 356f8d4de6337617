import {ScrollView, StyleSheet, View} from 'react-native';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

/** Switches the day view between the user's calendar, for which `selectedId` is null, and one of `circles`. */
export default function DayScopePicker({circles, selectedId, onSelect}) {
  return (
    <View role="radiogroup" aria-label={t('availability.dayScope')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <ChoiceChip
          label={t('availability.ownDay')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {circles.map(({id, name, color}) => (
          <ChoiceChip
            key={id}
            icon={UsersIcon}
            label={name}
            color={color}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm},
});
