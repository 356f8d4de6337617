import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import {useSelector} from 'react-redux';
import AvatarStack from '../../components/ui/AvatarStack.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {t} from '../../locales/i18n.js';
import {formatNameList} from '../../locales/phrases.js';
import {selectHasUnsyncedMembers, selectOtherMembers} from '../../store/circles.js';

const MAX_TITLE_NAME_COUNT = 3;

/** Says who can see the user's items in `circle`. A former member can no longer read the members' names. */
export default function AudienceCard({circle}) {
  const members = useSelector(state => selectOtherMembers(state, circle.id));
  const hasUnsyncedMembers = useSelector(state => selectHasUnsyncedMembers(state, circle.id));
  const iconTile = <IconTile icon={UsersIcon} color={circle.color} />;

  if (hasUnsyncedMembers) {
    return (
      <RowGroup>
        <Row
          leading={iconTile}
          title={t('visibility.wholeCircle')}
          subtitle={t('sharedItems.audience')}
        />
      </RowGroup>
    );
  }
  if (circle.isFormer || members.length === 0) {
    const keyPrefix = circle.isFormer ? 'sharedItems.formerAudience' : 'sharedItems.noAudience';
    return (
      <RowGroup>
        <Row leading={iconTile} title={t(`${keyPrefix}.title`)} subtitle={t(`${keyPrefix}.text`)} />
      </RowGroup>
    );
  }
  const names = formatNameList(members.map(member => member.displayName));
  if (members.length > MAX_TITLE_NAME_COUNT) {
    return (
      <RowGroup>
        <Row title={t('sharedItems.largeAudience', {count: members.length})} subtitle={names} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <Row
        leading={<AvatarStack members={members} />}
        title={names}
        subtitle={t('sharedItems.audience')}
      />
    </RowGroup>
  );
}
