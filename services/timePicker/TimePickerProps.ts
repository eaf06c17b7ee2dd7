/** A time picker is mounted to open it, and calls exactly one of its callbacks to close. */
export type TimePickerProps = {
  title: string;
  /** HH:mm. */
  initialTime: string;
  onConfirm(time: string): void;
  onCancel(): void;
};
