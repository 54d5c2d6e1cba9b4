/** The picker is a modal that is open for as long as it is mounted. */
export interface DateTimePickerProps {
  /** `date` keeps the time of `value`; `time` keeps its date. */
  mode: 'date' | 'time';
  title: string;
  /** Shown and edited in the region's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
