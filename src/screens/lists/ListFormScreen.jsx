import {useNavigation} from '@react-navigation/native';
import {useField} from 'formik';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {titleSchema} from '../../../functions/shared/fieldSchemas.js';
import FormScreen from '../../components/form/FormScreen.jsx';
import RadioRowsField from '../../components/form/RadioRowsField.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import Banner from '../../components/ui/Banner.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createList, duplicateList, renameList, setListCircle} from '../../services/lists.js';
import {selectDefaultCircleId} from '../../store/circles.js';
import DuplicateSummary from './DuplicateSummary.jsx';
import {LIST_ICONS} from './listIcons.js';

const TYPE_OPTIONS = Object.entries(LIST_ICONS).map(([type, icon]) => ({
  value: type,
  icon,
  title: t(`lists.types.${type}`),
  subtitle: t(`lists.typeHints.${type}`),
}));

const listSchema = object({title: titleSchema});

function ListVisibilityField({boundCircleId}) {
  const [{value}, , {setValue}] = useField('circleId');
  return (
    <VisibilityPicker
      circleId={value}
      boundCircleId={boundCircleId}
      sharedHintKey="lists.sharedHint"
      onChange={circleId => setValue(circleId)}
    />
  );
}

function NewListForm({circleId}) {
  const session = useSession();
  const navigation = useNavigation();
  const defaultCircleId = useSelector(selectDefaultCircleId);
  const form = useEditorForm({
    schema: listSchema,
    initialValues: {title: '', type: 'checklist', circleId: circleId ?? defaultCircleId},
    onSubmit: values => navigation.replace('ListDetail', {listId: createList(session, values)}),
  });

  return (
    <FormScreen form={form} title={t('lists.newTitle')} submitLabel={t('lists.create')}>
      <TitleField
        autoFocus
        label={t('lists.title')}
        placeholder={t(`lists.titlePlaceholder.${form.values.type}`)}
      />
      <RadioRowsField name="type" label={t('lists.type')} options={TYPE_OPTIONS} />
      <ListVisibilityField />
    </FormScreen>
  );
}

function EditListForm({list}) {
  const session = useSession();
  const navigation = useNavigation();
  const form = useEditorForm({
    schema: listSchema,
    initialValues: {title: list.title, circleId: list.circleId},
    onSubmit({title, circleId}) {
      if (circleId !== form.initialValues.circleId) {
        setListCircle(session, list, circleId);
      }
      if (title !== form.initialValues.title) {
        renameList(session, list, title);
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('lists.editTitle')} submitLabel={t('common.save')}>
      <TitleField label={t('lists.title')} />
      <ListVisibilityField boundCircleId={list.boundCircleId} />
      {Boolean(list.boundCircleId) && (
        <Banner icon={InformationCircleIcon} message={t('lists.boundHint')} />
      )}
    </FormScreen>
  );
}

function DuplicateListForm({list}) {
  const session = useSession();
  const navigation = useNavigation();
  const circle = useRecord('circles', list.circleId);
  const form = useEditorForm({
    schema: listSchema,
    initialValues: {title: list.title, circleId: circle?.id ?? null},
    onSubmit: values =>
      navigation.popTo('ListDetail', {listId: duplicateList(session, list, values)}),
  });

  return (
    <FormScreen form={form} title={t('lists.duplicateTitle')} submitLabel={t('lists.create')}>
      <TitleField autoFocus selectTextOnFocus label={t('lists.title')} />
      <ListVisibilityField />
      <DuplicateSummary list={list} circleId={form.values.circleId} />
    </FormScreen>
  );
}

/** Creates a list, in the route's `circleId` if given. With `listId` it edits that list, or copies it if `isDuplicate`. */
export default function ListFormScreen({route}) {
  const {listId, isDuplicate, circleId} = route.params ?? {};
  const list = useRecord('lists', listId);
  if (!listId) {
    return <NewListForm circleId={circleId} />;
  }
  if (!list) {
    return <UnavailableScreen headerTitle={t('library.segments.lists')} />;
  }
  return isDuplicate ? <DuplicateListForm list={list} /> : <EditListForm list={list} />;
}
