export interface ToggleControl {
  kind: 'toggle';
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export interface ChoiceControl {
  kind: 'choice';
  label: string;
  value: string;
  /** Labels by value. */
  options: Record<string, string>;
  onChange(value: string): void;
}

export interface SliderControl {
  kind: 'slider';
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  unit: string;
  onChange(value: number): void;
}

export interface ActionsControl {
  kind: 'actions';
  /** Handlers by button label. */
  actions: Record<string, () => void>;
}

/** Describes one row of the panel, with its current value. */
export type Control = ToggleControl | ChoiceControl | SliderControl | ActionsControl;

export function createToggle(
  label: string,
  isOn: boolean,
  onChange: (isOn: boolean) => void,
): ToggleControl {
  return { kind: 'toggle', label, isOn, onChange };
}

export function createChoice<Value extends string>(
  label: string,
  value: NoInfer<Value>,
  options: Record<Value, string>,
  onChange: (value: Value) => void,
): ChoiceControl {
  return { kind: 'choice', label, value, options, onChange };
}

export function createActions(actions: ActionsControl['actions']): ActionsControl {
  return { kind: 'actions', actions };
}
