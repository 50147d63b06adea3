import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { ListView } from '../../sync/types';
import { BuyAgain } from './BuyAgain';

const EMPTY_LIST_HINT = 'Type or say what you need. Try “tacos for 4, milk and bananas”.';

/** Buy again appears on an empty list, and stays for the rest of the visit so that several items can be added. */
export function ListFooter({ list }: { list: ListView }) {
  const navigation = useNavigation();
  const isEmpty = list.rows.length === 0;
  const [hasBeenEmpty, setHasBeenEmpty] = useState(isEmpty);
  if (isEmpty && !hasBeenEmpty) setHasBeenEmpty(true);

  return (
    <>
      {isEmpty && (
        <EmptyState
          illustration="shopping-cart"
          title="Nothing here yet"
          message={list.isReadOnly ? 'Items that the household’s owner adds will appear here.' : EMPTY_LIST_HINT}
        />
      )}
      {hasBeenEmpty && !list.isReadOnly && <BuyAgain list={list} />}
      {!isEmpty && (
        <View className="mt-6 gap-2">
          <Button
            label="Price this list now"
            icon={Tags}
            onPress={() => navigation.navigate('Compare', { listId: list.id })}
          />
          <Button
            label="Shop in store"
            icon={ShoppingBasket}
            variant="secondary"
            onPress={() => navigation.navigate('ShopInStore', { listId: list.id })}
          />
        </View>
      )}
    </>
  );
}
