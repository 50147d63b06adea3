import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import type { ConfirmationStep, QuantityConflict, QuantityDecisions } from '../../cart/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ScreenFooter } from '../../components/Screen';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchDto } from '../../services/generated';
import { formatBranchName } from '../../utils/branches';
import { formatProductName } from '../../utils/products';
import { CartRow } from './CartRow';
import { CartRowList } from './CartRowList';
import { formatCartQuantity, toLineRow, toSiteLineRow } from './cartRows';
import { StepHeading } from './StepHeading';

type Decision = QuantityDecisions[string];

interface QuantityConflictCardProps {
  conflict: QuantityConflict;
  decision: Decision | undefined;
  onChange: (decision: Decision) => void;
}

function QuantityConflictCard({ conflict: { line, cartQuantity }, decision, onChange }: QuantityConflictCardProps) {
  const { purchaseQuantity, pricingUnit } = line.product;
  return (
    <RowCard>
      <CartRow {...toLineRow(line)} subtitle={formatProductName(line.product)} />
      <ChoiceRow
        role="radio"
        title={`Keep the ${formatCartQuantity(cartQuantity, pricingUnit)} in my cart`}
        isChecked={decision === 'keep'}
        onPress={() => onChange('keep')}
      />
      <ChoiceRow
        role="radio"
        title={`Change to ${formatCartQuantity(purchaseQuantity, pricingUnit)}, as on my list`}
        isChecked={decision === 'replace'}
        onPress={() => onChange('replace')}
      />
    </RowCard>
  );
}

interface CartConfirmationProps {
  step: ConfirmationStep;
  branch: BranchDto;
  onConfirm: (decisions: QuantityDecisions) => void;
}

/** Asks before the fill changes a quantity in the cart, or moves a cart that holds things to another branch. */
export function CartConfirmation({ step, branch, onConfirm }: CartConfirmationProps) {
  const { conflicts, otherLines, isStoreChanging } = step;
  const formatPrice = useFormatPrice();
  const [decisions, setDecisions] = useState<QuantityDecisions>(() =>
    Object.fromEntries(conflicts.map(({ line }) => [line.product.productId, 'keep'])),
  );
  const header = (
    <View className="gap-3">
      <StepHeading
        title="Your cart isn’t empty"
        message={
          conflicts.length > 0
            ? 'Your list asks for a different amount of something in it. Which would you like?'
            : 'We’ll add your list and take nothing out.'
        }
      />
      {isStoreChanging && (
        <Banner
          icon={Store}
          message={`It’s set to another branch. We’ll move it to ${formatBranchName(branch)}, where prices and stock may differ.`}
        />
      )}
      {conflicts.map(conflict => {
        const { productId } = conflict.line.product;
        return (
          <QuantityConflictCard
            key={productId}
            conflict={conflict}
            decision={decisions[productId]}
            onChange={decision => setDecisions({ ...decisions, [productId]: decision })}
          />
        );
      })}
    </View>
  );
  return (
    <>
      <CartRowList
        header={header}
        sections={[{ title: 'Stays in your cart', rows: otherLines.map(line => toSiteLineRow(line, formatPrice)) }]}
      />
      <ScreenFooter>
        <Button label="Continue" onPress={() => onConfirm(decisions)} />
      </ScreenFooter>
    </>
  );
}
