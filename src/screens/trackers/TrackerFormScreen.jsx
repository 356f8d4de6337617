import pick from 'lodash/pick.js';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import ColorField from '../../components/form/ColorField.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import IconField from '../../components/form/IconField.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useSession} from '../../context/session.js';
import {findLeastUsedColor} from '../../domain/colors.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createTracker, updateTracker} from '../../services/trackers.js';
import {selectActiveTrackers} from '../../store/trackers.js';
import {pickChangedFields} from '../../utils/objects.js';
import {createTrackerSchema} from './formSchemas.js';
import MeasurementFields from './MeasurementFields.jsx';
import MissingTrackerScreen from './MissingTrackerScreen.jsx';
import {BLANK_TRACKER, TRACKER_TEMPLATES} from './templates.js';
import {TRACKER_ICONS} from './TrackerIcon.jsx';
import {useNumberFormatter} from './useNumberFormatter.js';

const ICON_OPTIONS = Object.entries(TRACKER_ICONS).map(([name, icon]) => ({
  name,
  icon,
  label: t(`trackers.icons.${name}`),
}));

function TrackerForm({navigation, tracker, template}) {
  const session = useSession();
  const numberFormatter = useNumberFormatter();
  const [original] = useState(() => pick(tracker ?? template, Object.keys(BLANK_TRACKER)));
  const toFormValues = fields => ({
    ...fields,
    unit: fields.unit ?? '',
    target: numberFormatter.formatInputText(fields.target),
  });

  const form = useEditorForm({
    schema: createTrackerSchema(numberFormatter),
    initialValues: toFormValues(original),
    onSubmit(values) {
      if (tracker) {
        updateTracker(session, tracker.id, pickChangedFields(original, values));
      } else {
        createTracker(session, values);
      }
      navigation.goBack();
    },
  });
  const isBlank = original.name === '' && !form.dirty;

  return (
    <FormScreen
      form={form}
      title={t(tracker ? 'trackers.editTitle' : 'trackers.newTitle')}
      subtitle={t('trackers.formSubtitle')}
      submitLabel={t(tracker ? 'common.save' : 'trackers.create')}>
      <TitleField
        name="name"
        label={t('trackers.name')}
        placeholder={t('trackers.namePlaceholder')}
        autoFocus={isBlank}
      />
      {isBlank && (
        <ChipRow>
          {TRACKER_TEMPLATES.map(fields => (
            <ChoiceChip
              key={fields.name}
              role="button"
              icon={TRACKER_ICONS[fields.icon]}
              label={fields.name}
              onPress={() => form.setValues(toFormValues(fields))}
            />
          ))}
        </ChipRow>
      )}
      <MeasurementFields isKindFixed={Boolean(tracker)} />
      <SectionHeader title={t('colors.title')} />
      <ColorField />
      <SectionHeader title={t('form.icon')} />
      <IconField options={ICON_OPTIONS} />
    </FormScreen>
  );
}

/** Edits the route's `trackerId`, or creates a tracker, optionally from the route's `template`. */
export default function TrackerFormScreen({navigation, route}) {
  const color = findLeastUsedColor(useSelector(selectActiveTrackers));
  const {trackerId, template = {...BLANK_TRACKER, color}} = route.params ?? {};
  const tracker = useRecord('trackers', trackerId);
  if (trackerId && !tracker) {
    return <MissingTrackerScreen />;
  }
  return <TrackerForm navigation={navigation} tracker={tracker} template={template} />;
}
