import axios from 'axios';
import { Button } from '../../src/components/Button';
import { SectionTitle } from '../../src/components/SectionTitle';
import { showToast } from '../../src/components/Toast';
import { ChoiceChips } from './ChoiceChips';

/** The test login that each site's sign-in page shows. */
const SHOPPER_PATH = '/dev/shoppers/shopper@example.test';

/** Each `behavior` is a `ShopperBehavior` of server/dev/supermarkets/shoppers.ts. */
const SCENARIOS = [
  { value: 'normal', label: 'Normal', behavior: {} },
  { value: 'price', label: 'Milk is 30c dearer', behavior: { products: { milk: { priceChangeCents: 30 } } } },
  { value: 'promotion', label: 'Milk goes on special', behavior: { products: { milk: { discountCents: 50 } } } },
  { value: 'outOfStock', label: 'Milk is out of stock', behavior: { products: { milk: { isOutOfStock: true } } } },
  { value: 'quantity', label: 'Limit of 1 each', behavior: { products: { '': { maxQuantity: 1 } } } },
  { value: 'expiry', label: 'Sign-in expires part-way', behavior: { writeCountBeforeExpiry: 2 } },
  { value: 'slow', label: 'Slow', behavior: { responseDelayMs: 800 } },
  { value: 'outage', label: 'Goes down part-way', behavior: { writeCountBeforeOutage: 2 } },
] as const;

type ScenarioName = (typeof SCENARIOS)[number]['value'];

/** Outlives the menu, which unmounts when it closes. */
let selectedScenario: ScenarioName = 'normal';

export function SupermarketsSection({ serverUrl, onClose }: { serverUrl: string; onClose: () => void }) {
  const shopperUrl = serverUrl + SHOPPER_PATH;
  const showFailure = () => showToast('The dev server didn’t answer.');

  async function selectScenario(name: ScenarioName) {
    selectedScenario = name;
    await axios.put(`${shopperUrl}/behavior`, SCENARIOS.find(({ value }) => value === name)?.behavior);
  }

  async function resetShopper() {
    await axios.delete(shopperUrl);
    await selectScenario(selectedScenario);
    onClose();
  }

  return (
    <>
      <SectionTitle title="Supermarket sites" />
      <ChoiceChips
        choices={SCENARIOS}
        initialValue={selectedScenario}
        onChange={name => void selectScenario(name).catch(showFailure)}
      />
      <Button
        label="Empty the carts and sign out"
        variant="secondary"
        isCompact
        className="mt-3"
        onPress={() => void resetShopper().catch(showFailure)}
      />
    </>
  );
}
