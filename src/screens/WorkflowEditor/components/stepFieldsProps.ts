import type { StepFailure, StepInput, StepType } from '../../../domain/workflows/step';

export interface StepFieldsProps<Type extends StepType = StepType> {
  input: StepInput<Type>;
  /** Each step has at most one field that can be invalid, so `failure` belongs to that field. */
  failure: StepFailure | undefined;
  onChange(input: StepInput): void;
  onSubmit(): void;
}
