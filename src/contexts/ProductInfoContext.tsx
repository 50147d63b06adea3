import { useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ProductInfo, type ProductInfoProps } from '../components/products/ProductInfo';
import { Sheet } from '../components/Sheet';
import { createRequiredContext } from './createRequiredContext';

interface ProductInfoState {
  /** Outlives `isVisible` so that the sheet keeps its content while it slides out. */
  info: ProductInfoProps | null;
  isVisible: boolean;
}

const [ProductInfoContext, useProductInfoStore] =
  createRequiredContext<StoreApi<ProductInfoState>>('ProductInfoContext');

/** Holds the state in a store, so that opening the sheet renders none of the photos that can open it. */
export function ProductInfoProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore<ProductInfoState>(() => ({ info: null, isVisible: false })));
  return <ProductInfoContext value={store}>{children}</ProductInfoContext>;
}

export function useShowProductInfo(): (info: ProductInfoProps) => void {
  const store = useProductInfoStore();
  return info => store.setState({ info, isVisible: true });
}

/** The one Product info sheet, which every product photo opens. */
export function ProductInfoSheet() {
  const store = useProductInfoStore();
  const { info, isVisible } = useStore(store);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => store.setState({ isVisible: false })}
      title="Product info"
      isTitleHidden
    >
      {info && <ProductInfo {...info} />}
    </Sheet>
  );
}
