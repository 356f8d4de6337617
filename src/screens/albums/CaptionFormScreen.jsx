import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {createOptionalTextSchema} from '../../../functions/shared/fieldSchemas.js';
import {MAX_CAPTION_LENGTH} from '../../../functions/shared/limits.js';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import FormScreen from '../../components/form/FormScreen.jsx';
import TextField from '../../components/form/TextField.jsx';
import StoredImage from '../../components/media/StoredImage.jsx';
import {useSession} from '../../context/session.js';
import {useEditorForm} from '../../hooks/useForm.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setCaption} from '../../services/albums.js';
import {radii} from '../../theme.js';

const captionSchema = object({caption: createOptionalTextSchema(MAX_CAPTION_LENGTH)});

export default function CaptionFormScreen({navigation, route}) {
  const session = useSession();
  const item = useRecord('mediaItems', route.params.itemId);
  const album = useRecord('albums', item?.albumId);
  const form = useEditorForm({
    schema: captionSchema,
    initialValues: {caption: item?.caption ?? ''},
    onSubmit({caption}) {
      setCaption(session, item, caption);
      navigation.goBack();
    },
  });

  if (!album) {
    return <UnavailableScreen headerTitle={t('viewer.caption')} />;
  }
  return (
    <FormScreen
      form={form}
      title={t(item.caption ? 'viewer.editCaption' : 'viewer.addCaption')}
      subtitle={album.title}
      submitLabel={t('common.save')}>
      <TextField autoFocus multiline name="caption" label={t('viewer.caption')} />
      <VisibilityChip circleId={album.circleId} style={styles.chip} />
      <StoredImage collection="mediaItems" record={item} style={styles.image} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start'},
  image: {aspectRatio: 4 / 3, borderRadius: radii.card},
});
