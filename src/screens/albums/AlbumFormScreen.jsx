import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {titleSchema} from '../../../functions/shared/fieldSchemas.js';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import VisibilityPicker from '../../components/VisibilityPicker.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import RadioRowsField from '../../components/form/RadioRowsField.jsx';
import TitleField from '../../components/form/TitleField.jsx';
import Banner from '../../components/ui/Banner.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createAlbum, setAlbumCircle, updateAlbum} from '../../services/albums.js';
import {selectHasOtherMembersItems} from '../../store/albums.js';
import {selectDefaultCircleId} from '../../store/circles.js';
import {pickChangedFields} from '../../utils/objects.js';
import {KIND_ICONS} from './AlbumCard.jsx';

const albumSchema = object({title: titleSchema});

const KIND_OPTIONS = Object.entries(KIND_ICONS).map(([kind, icon]) => ({
  value: kind,
  icon,
  title: t(`albums.${kind}.name`),
  subtitle: t(`albums.${kind}.hint`),
}));

/** Edits the album `albumId`, or creates one, which starts shared with `circleId` if that is given. */
export default function AlbumFormScreen({navigation, route: {params: {albumId, circleId} = {}}}) {
  const session = useSession();
  const album = useRecord('albums', albumId);
  const defaultCircleId = useSelector(selectDefaultCircleId);
  const hasOtherMembersItems = useSelector(state => selectHasOtherMembersItems(state, albumId));

  const form = useEditorForm({
    schema: albumSchema,
    initialValues: album
      ? {title: album.title, kind: album.kind, circleId: album.circleId}
      : {title: '', kind: 'album', circleId: circleId ?? defaultCircleId},
    onSubmit(values) {
      if (!album) {
        navigation.replace('AlbumDetail', {albumId: createAlbum(session, values)});
        return;
      }
      const {circleId: changedCircleId, ...changedFields} = pickChangedFields(
        form.initialValues,
        values,
      );
      if (changedCircleId !== undefined) {
        setAlbumCircle(session, album, changedCircleId);
      }
      updateAlbum(session, album, changedFields);
      navigation.goBack();
    },
  });

  if (albumId && !album) {
    return <UnavailableScreen />;
  }
  const {kind} = form.values;
  const isShared = Boolean(form.values.circleId);

  return (
    <FormScreen
      form={form}
      title={t(`albums.${kind}.${album ? 'editTitle' : 'newTitle'}`)}
      submitLabel={t(album ? 'common.save' : `albums.${kind}.create`)}>
      <TitleField
        autoFocus={!album}
        label={t('albums.titleLabel')}
        placeholder={t(`albums.${kind}.placeholder`)}
      />
      <RadioRowsField name="kind" label={t('albums.kind')} options={KIND_OPTIONS} />
      <VisibilityPicker
        circleId={form.values.circleId}
        boundCircleId={album?.boundCircleId}
        sharedHintKey="albums.sharedHint"
        onChange={value => form.setFieldValue('circleId', value)}
      />
      {!isShared && hasOtherMembersItems && (
        <Banner icon={InformationCircleIcon} color="amber" message={t('albums.othersKeepPhotos')} />
      )}
      {(isShared || Boolean(album?.boundCircleId)) && (
        <InlineMessage icon={InformationCircleIcon}>{t('albums.boundHint')}</InlineMessage>
      )}
    </FormScreen>
  );
}
