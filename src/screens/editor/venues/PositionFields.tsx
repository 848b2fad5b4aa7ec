import { useCallback, useEffect, useRef, useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { usePostcode } from '../../../api/search';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/primitives/Icon';
import { useServices } from '../../../services/ServicesContext';
import type { MapHandle, MapMarker } from '../../../services/mapTypes';
import { createThemedStyles, radii, sizes, useTheme } from '../../../styles/theme';
import { formatDistance, getDistanceMeters, type Coordinates } from '../../../utils/distance';
import { CENTRAL_LONDON, getRegionAround } from '../../../utils/mapRegion';
import { parsePostcode } from '../../../utils/postcode';

import { getPosition, type VenueValues } from './venueValues';

const STREET_RADIUS_METERS = 250;
const CITY_RADIUS_METERS = 5000;

/**
 * The postcode and the map. A postcode places the pin until the pin has been placed by hand or
 * stored. After that, a distant postcode only offers to move it.
 */
export function PositionFields({ form }: { form: UseFormReturn<VenueValues> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView } = useServices();
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'lat' });
  const [lon, postcode] = useWatch({ control, name: ['lon', 'postcode'] });
  const position = getPosition(field.value, lon);
  const lookup = usePostcode(parsePostcode(postcode));
  const postcodePosition = lookup.data;

  const mapRef = useRef<MapHandle>(null);
  const [isPinFixed, setIsPinFixed] = useState(position !== null);
  const [initialRegion] = useState(() =>
    getRegionAround(
      position ?? CENTRAL_LONDON,
      position ? STREET_RADIUS_METERS : CITY_RADIUS_METERS,
    ),
  );

  const setPosition = useCallback(
    (target: Coordinates | null) => {
      setValue('lon', target?.lon ?? null, { shouldDirty: true });
      setValue('lat', target?.lat ?? null, { shouldDirty: true, shouldValidate: target !== null });
    },
    [setValue],
  );

  // An unknown postcode removes the pin, which would otherwise keep the previous one's position.
  useEffect(() => {
    if (isPinFixed) return;
    setPosition(postcodePosition ?? null);
    if (postcodePosition) {
      mapRef.current?.animateToRegion(getRegionAround(postcodePosition, STREET_RADIUS_METERS));
    }
  }, [isPinFixed, postcodePosition, setPosition]);

  const markers: MapMarker[] = position
    ? [
        {
          key: `pin-${isDark}`,
          position,
          anchor: 'bottom',
          accessibilityLabel: t('editor.venues.pin'),
          content: <Icon name="location" size="xl" color="primary" />,
        },
      ]
    : [];
  const offsetMeters =
    isPinFixed && postcodePosition && position ? getDistanceMeters(postcodePosition, position) : 0;

  return (
    <>
      <TextField
        control={control}
        name="postcode"
        label={t('editor.fields.postcode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {postcodePosition === null && (
        <Notice tone="warning" message={t('editor.venues.postcodeNotFound')} />
      )}
      {lookup.isError && (
        <Notice
          tone="warning"
          message={getErrorMessage(lookup.error)}
          action={{ label: t('common.retry'), onPress: () => void lookup.refetch() }}
        />
      )}
      {postcodePosition && offsetMeters > STREET_RADIUS_METERS && (
        <Notice
          tone="warning"
          message={t('editor.venues.pinFarFromPostcode', {
            distance: formatDistance(offsetMeters),
            postcode: postcodePosition.postcode,
          })}
          action={{ label: t('editor.venues.movePin'), onPress: () => setIsPinFixed(false) }}
        />
      )}
      <Field
        label={t('editor.fields.lat')}
        hint={t(position ? 'editor.venues.pinHint' : 'editor.venues.positionHint')}
        error={fieldState.error?.message}
      >
        <View style={[styles.map, fieldState.invalid && styles.invalid]}>
          <MapView
            ref={mapRef}
            accessibilityLabel={t('editor.venues.map')}
            initialRegion={initialRegion}
            markers={markers}
            onPress={(target) => {
              setIsPinFixed(true);
              setPosition(target);
            }}
          />
        </View>
      </Field>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: {
    height: sizes.cover,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.error },
}));
