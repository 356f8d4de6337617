import {useFormikContext} from 'formik';
import intersection from 'lodash/intersection.js';
import xor from 'lodash/xor.js';
import {useEffect} from 'react';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import FieldError from '../../components/form/FieldError.jsx';
import Avatar from '../../components/ui/Avatar.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import Icon from '../../components/ui/Icon.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';

/** Edits the Formik field `inviteeIds`, a subset of the users of `members`. */
export default function InviteeField({members}) {
  const styles = useStyles();
  const {values, setFieldValue} = useFormikContext();
  const areAllInvited = values.inviteeIds.length === members.length;
  const toggleAllProps = members.length > 1 && {
    detail: t(areAllInvited ? 'requests.inviteNone' : 'requests.inviteAll'),
    onDetailPress: () =>
      setFieldValue('inviteeIds', areAllInvited ? [] : members.map(({userId}) => userId)),
  };

  // The server refuses a request that invites someone who left while the form was open.
  useEffect(() => {
    const remainingIds = intersection(
      values.inviteeIds,
      members.map(({userId}) => userId),
    );
    if (remainingIds.length < values.inviteeIds.length) {
      setFieldValue('inviteeIds', remainingIds);
    }
  }, [members, setFieldValue, values.inviteeIds]);

  return (
    <>
      <SectionHeader title={t('requests.invitees')} {...toggleAllProps} />
      <ChipRow style={styles.chips}>
        {members.map(({userId, displayName}) => {
          const isInvited = values.inviteeIds.includes(userId);
          return (
            <Touchable
              key={userId}
              role="checkbox"
              aria-checked={isInvited}
              aria-label={displayName}
              style={styles.chip}
              onPress={() => setFieldValue('inviteeIds', xor(values.inviteeIds, [userId]))}>
              <Avatar userId={userId} name={displayName} size={30} />
              <Text
                variant="captionStrong"
                color={isInvited ? 'text' : 'textMuted'}
                numberOfLines={1}
                style={styles.name}>
                {displayName}
              </Text>
              <Icon
                icon={isInvited ? CheckIcon : PlusIcon}
                size={16}
                color={isInvited ? 'success' : 'textMuted'}
                strokeWidth={2.6}
              />
            </Touchable>
          );
        })}
      </ChipRow>
      <FieldError name="inviteeIds" />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {rowGap: spacing.sm},
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  name: {flexShrink: 1},
}));
