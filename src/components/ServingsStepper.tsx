import { MAX_SERVINGS } from '../utils/limits';
import { Stepper } from './Stepper';

interface ServingsStepperProps {
  /** Names the value in the buttons' labels, where a screen has several steppers. */
  name?: string;
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ name = 'servings', servings, onChange }: ServingsStepperProps) {
  return (
    <Stepper name={name} value={servings} valueText={`Serves ${servings}`} max={MAX_SERVINGS} onChange={onChange} />
  );
}
