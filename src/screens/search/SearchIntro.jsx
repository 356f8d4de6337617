import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {t} from '../../locales/i18n.js';
import {GROUP_ICONS} from './groupIcons.js';

/** The body of the search screen while the query is blank. */
export default function SearchIntro({selectedGroup, onSelectGroup}) {
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <SectionHeader title={t('search.groupPicker')} />
      <ChipRow role="radiogroup" aria-label={t('search.groupPicker')}>
        {Object.entries(GROUP_ICONS).map(([group, icon]) => (
          <ChoiceChip
            key={group}
            icon={icon}
            label={t(`search.groups.${group}`)}
            isSelected={group === selectedGroup}
            onPress={() => onSelectGroup(group)}
          />
        ))}
      </ChipRow>
      <PromptCard
        icon={LockClosedIcon}
        color="violet"
        title={t('search.privacyTitle')}
        message={t('search.privacyMessage')}
      />
    </ScrollContent>
  );
}
