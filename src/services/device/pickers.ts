interface PickerProps {
  title: string;
  onDismiss: () => void;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps extends PickerProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. */
  value: number;
  /** Only the part of `value` that `mode` selects is meaningful, in the academy's time zone. */
  onConfirm: (value: number) => void;
}

export interface OptionPickerProps extends PickerProps {
  isOpen: boolean;
  labels: string[];
  /** -1 while nothing is selected. */
  selectedIndex: number;
  onConfirm: (index: number) => void;
}
