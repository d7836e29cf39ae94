export interface TimeInputProps {
  label: string;
  /** `HH:mm`. A browser reports an empty string while the time is incomplete. */
  value: string;
  onChange: (value: string) => void;
}
