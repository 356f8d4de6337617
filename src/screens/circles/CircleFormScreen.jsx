import pick from 'lodash/pick.js';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {CIRCLE_ICON_NAMES, circleFields} from '../../../functions/shared/circles.js';
import CircleIcon, {CIRCLE_ICONS} from '../../components/CircleIcon.jsx';
import ColorField from '../../components/form/ColorField.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import IconField from '../../components/form/IconField.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useSession} from '../../context/session.js';
import {findLeastUsedColor} from '../../domain/colors.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createCircle, updateCircle} from '../../services/circles.js';
import {selectCircles} from '../../store/circles.js';
import {spacing} from '../../theme.js';
import {pickChangedFields} from '../../utils/objects.js';

const circleSchema = object(circleFields);

/** Creates a circle, or edits the one that the route's `circleId` names. */
export default function CircleFormScreen({navigation, route}) {
  const session = useSession();
  const circleId = route.params?.circleId;
  const circle = useRecord('circles', circleId);
  const circles = useSelector(selectCircles);

  const form = useEditorForm({
    schema: circleSchema,
    initialValues: circle
      ? pick(circle, Object.keys(circleFields))
      : {name: '', color: findLeastUsedColor(circles), icon: CIRCLE_ICON_NAMES[0]},
    onSubmit(values) {
      if (circleId) {
        updateCircle(session, circleId, pickChangedFields(form.initialValues, values));
        navigation.goBack();
      } else {
        navigation.replace('CircleDetail', {circleId: createCircle(session, values)});
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(circleId ? 'circles.editTitle' : 'circles.newTitle')}
      submitLabel={t(circleId ? 'common.save' : 'circles.create')}>
      <View style={styles.preview}>
        <CircleIcon circle={form.values} width={72} />
      </View>
      <TitleField
        name="name"
        label={t('circles.name')}
        placeholder={t('circles.namePlaceholder')}
        autoFocus={!circleId}
      />
      <SectionHeader title={t('colors.title')} />
      <ColorField />
      <SectionHeader title={t('form.icon')} />
      <IconField
        options={CIRCLE_ICON_NAMES.map(name => ({
          name,
          icon: CIRCLE_ICONS[name],
          label: t(`circles.icons.${name}`),
        }))}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center', paddingVertical: spacing.xs},
});
