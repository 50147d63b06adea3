import { Stepper } from '../../components/Stepper';
import { MAX_SERVINGS } from '../../utils/quantities';

export function ServingsStepper({ servings, onChange }: { servings: number; onChange: (servings: number) => void }) {
  return (
    <Stepper name="servings" value={servings} valueText={`Serves ${servings}`} max={MAX_SERVINGS} onChange={onChange} />
  );
}
