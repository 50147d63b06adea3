import { useShowProductInfo } from '../../contexts/ProductInfoContext';
import type { ConflictDto } from '../../services/generated';
import { Tappable } from '../Tappable';
import { ProductThumbnail, type ProductThumbnailProps } from './ProductThumbnail';

interface ProductPhotoButtonProps extends ProductThumbnailProps {
  itemConflicts?: ConflictDto[];
}

/** A thumbnail that opens Product info. Without a product it is only a picture. */
export function ProductPhotoButton({ itemConflicts, ...thumbnailProps }: ProductPhotoButtonProps) {
  const showProductInfo = useShowProductInfo();
  const { product, illustration } = thumbnailProps;
  if (!product) return <ProductThumbnail {...thumbnailProps} />;
  return (
    <Tappable label={`About ${product.name}`} onPress={() => showProductInfo({ product, illustration, itemConflicts })}>
      <ProductThumbnail {...thumbnailProps} />
    </Tappable>
  );
}
