import { useCallback, useState, type ReactNode } from 'react';
import { ProductInfo, type ProductInfoProps } from '../components/products/ProductInfo';
import { Sheet } from '../components/Sheet';
import { createRequiredContext } from './createRequiredContext';

const [ProductInfoContext, useShowProductInfo] =
  createRequiredContext<(info: ProductInfoProps) => void>('ProductInfoContext');
export { useShowProductInfo };

/** Holds the one Product info sheet, which every product photo opens. */
export function ProductInfoProvider({ children }: { children: ReactNode }) {
  // `info` outlives `isVisible` so that the sheet keeps its content while it slides out.
  const [info, setInfo] = useState<ProductInfoProps | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const showProductInfo = useCallback((nextInfo: ProductInfoProps) => {
    setInfo(nextInfo);
    setIsVisible(true);
  }, []);

  return (
    <ProductInfoContext value={showProductInfo}>
      {children}
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Product info" isTitleHidden>
        {info && <ProductInfo {...info} />}
      </Sheet>
    </ProductInfoContext>
  );
}
