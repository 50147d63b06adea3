import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/Toast';
import { useSyncActions } from '../../contexts/SyncContext';
import { useSelectProduct } from '../../hooks/prices/useSelectProduct';
import type { ProductMatchDto } from '../../services/generated';
import { getRowMatch } from '../../sync/rowPricing';
import type { ListRow } from '../../sync/types';

const SELECTED_FIELDS = { isSelected: true, isLowConfidence: false, isSubstituted: false, conflicts: [] };

/**
 * The row's product at a branch, and the actions on it. The server matches a row again after each action and sends no
 * product meanwhile, so `product` is then the one that the action asked for.
 */
export function useProductActions(listId: string, row: ListRow, branchId: string) {
  const navigation = useNavigation();
  const { updateRow } = useSyncActions();
  const { keepProduct, swapToProduct } = useSelectProduct(listId, row);
  const [expectedProduct, setExpectedProduct] = useState<ProductMatchDto | null>(null);
  const { status, product: matchedProduct } = getRowMatch(row, branchId);

  return {
    status,
    product: status === 'matching' ? expectedProduct : matchedProduct,

    async keepProduct(product: ProductMatchDto) {
      if (await keepProduct(product)) setExpectedProduct({ ...product, ...SELECTED_FIELDS });
    },

    async swapToProduct(product: ProductMatchDto) {
      if (!(await swapToProduct(product))) return;
      setExpectedProduct({ ...product, ...SELECTED_FIELDS });
      showToast(`Swapped to ${product.name}`);
    },

    setPurchaseQuantity(product: ProductMatchDto, quantity: number) {
      // The server applies a quantity to a substitute only once it replaces the missing selection.
      const selection = product.isSubstituted && { selectedProduct: { branchId, productId: product.productId } };
      updateRow(listId, row, { ...selection, purchaseQuantity: { branchId, quantity } });
      setExpectedProduct({ ...product, purchaseQuantity: quantity });
    },

    clearSelection() {
      setExpectedProduct(null);
      updateRow(listId, row, { selectedProduct: { branchId, productId: null } });
    },

    openSearch() {
      setExpectedProduct(null);
      navigation.navigate('SwapProduct', { listId, rowId: row.id, branchId });
    },
  };
}

export type ProductActions = Omit<ReturnType<typeof useProductActions>, 'product' | 'status'>;
