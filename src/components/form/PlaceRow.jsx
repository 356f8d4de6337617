import {useMutation, useQuery} from '@tanstack/react-query';
import {useFormikContext} from 'formik';
import {StyleSheet} from 'react-native';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import MapPinIcon from 'react-native-heroicons/outline/esm/MapPinIcon.js';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/esm/ViewfinderCircleIcon.js';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import Banner from '../ui/Banner.jsx';
import IconButton from '../ui/IconButton.jsx';
import InputRow from './InputRow.jsx';

/** Edits the Formik fields `place`, `lat` and `lng`. With location access denied, it offers text only. */
export default function PlaceRow() {
  const {links, location} = usePlatform();
  const {values, setValues} = useFormikContext();
  const permission = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermissionStatus(),
    gcTime: 0,
  });
  const position = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    onSuccess({status, lat, lng}) {
      if (status === 'success') {
        setValues(current => ({
          ...current,
          lat,
          lng,
          place: current.place?.trim() || t('form.currentLocation'),
        }));
      }
    },
  });

  const hasPosition = typeof values.lat === 'number';
  const wasJustDenied = position.data?.status === 'denied';
  const canLocate = !wasJustDenied && permission.data !== 'denied';
  const buttonProps = hasPosition
    ? {
        icon: XMarkIcon,
        label: t('form.removeLocation'),
        onPress: () => setValues({...values, place: '', lat: null, lng: null}),
      }
    : {
        icon: ViewfinderCircleIcon,
        label: t('form.useCurrentLocation'),
        onPress: () => position.mutate(),
      };

  return (
    <InputRow
      name="place"
      icon={MapPinIcon}
      label={t('form.place')}
      placeholder={t('form.placePlaceholder')}
      trailing={
        (hasPosition || canLocate) && (
          <IconButton
            {...buttonProps}
            color="textMuted"
            background="transparent"
            disabled={position.isPending}
            style={styles.button}
          />
        )
      }>
      {hasPosition && (
        <Banner
          icon={ViewfinderCircleIcon}
          color="success"
          message={t('form.locationPinned')}
          style={styles.banner}
        />
      )}
      {wasJustDenied && (
        <Banner
          icon={InformationCircleIcon}
          message={t('form.locationDenied')}
          actionLabel={t('common.openSettings')}
          style={styles.banner}
          onAction={() => links.openSettings()}
        />
      )}
      {(position.isError || position.data?.status === 'unavailable') && (
        <Banner
          icon={InformationCircleIcon}
          color="amber"
          message={t('form.locationUnavailable')}
          style={styles.banner}
        />
      )}
    </InputRow>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -10},
  banner: {marginBottom: spacing.md},
});
