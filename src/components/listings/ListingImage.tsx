import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Event, Photo, VenueCategory } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { CoverArt } from '../covers/CoverArt';

const FADE_DURATION_MS = 150;

export interface ListingPicture {
  /** Selects the cover art. */
  id: string;
  category: VenueCategory;
  photo?: Photo;
}

/** An event shows its own photo, else its venue's. The events of a series share their cover art. */
export function getEventPicture(event: Event): ListingPicture {
  return {
    id: event.seriesId ?? event.id,
    category: event.venue.category,
    photo: event.photo ?? event.venue.photo,
  };
}

interface ListingImageProps {
  /** A venue, or the result of `getEventPicture`. */
  picture: ListingPicture;
  /** A `thumbnail` is decorative. A `cover` gives screen readers the photo's alt text. */
  size: 'thumbnail' | 'cover';
  /** Sets the dimensions and corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A listing's photo, over cover art that shows until it loads and remains if it cannot. */
export function ListingImage({ picture: { id, category, photo }, size, style }: ListingImageProps) {
  const { apiBaseUrl } = useServices();
  const altText = size === 'cover' ? photo?.altText : undefined;
  return (
    <View aria-hidden={!altText} style={[styles.frame, style]}>
      <CoverArt category={category} id={id} />
      {photo && (
        <Image
          source={{ uri: `${apiBaseUrl}/photos/${photo.id}/${size}` }}
          recyclingKey={photo.id}
          accessible={Boolean(altText)}
          accessibilityLabel={altText ?? ''}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
