import EmptyState from '../../components/ui/EmptyState.jsx';
import {t} from '../../locales/i18n.js';
import {GROUP_ICONS} from './groupIcons.js';

/** `otherResultCount` is the number of results outside `selectedGroup`. */
export default function NoResults({selectedGroup, otherResultCount, onSelectGroup}) {
  if (otherResultCount === 0) {
    return (
      <EmptyState
        icon={GROUP_ICONS.all}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={GROUP_ICONS[selectedGroup]}
      title={t('search.emptyGroupTitle', {group: t(`search.groups.${selectedGroup}`)})}
      message={t('search.emptyGroupMessage', {count: otherResultCount})}
      actionLabel={t('search.placeholders.all')}
      onAction={() => onSelectGroup('all')}
    />
  );
}
