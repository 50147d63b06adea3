import clsx from 'clsx';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Aisle, ProductMatchDto } from '../../services/generated';
import { AISLE_ILLUSTRATIONS } from '../../utils/aisles';
import { Illustration } from '../illustrations/Illustration';

const ILLUSTRATION_SCALE = 0.66;

export interface ProductThumbnailProps {
  product?: ProductMatchDto | null;
  /** The item's own illustration, for a product that has none. */
  illustration?: string | null;
  aisle?: Aisle;
  size?: number;
  /** Use on a coloured card. */
  isOnTint?: boolean;
}

/** The product's photo, else the food's illustration, else the aisle's. The illustration shows until the photo loads. */
export function ProductThumbnail({ product, illustration, aisle, size = 44, isOnTint = false }: ProductThumbnailProps) {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const imageUrl = product?.imageUrl;
  const name = product?.illustration ?? illustration ?? AISLE_ILLUSTRATIONS[aisle ?? product?.aisle ?? 'other'];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-thumbnail',
        isOnTint ? 'bg-surface' : 'bg-surfaceMuted',
      )}
      style={{ width: size, height: size }}
    >
      {(!imageUrl || imageUrl !== loadedUrl) && (
        <Illustration name={name} size={Math.round(size * ILLUSTRATION_SCALE)} />
      )}
      {imageUrl ? (
        <Image
          key={imageUrl}
          source={{ uri: imageUrl }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      ) : null}
    </View>
  );
}
