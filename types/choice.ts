export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group of options. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}
