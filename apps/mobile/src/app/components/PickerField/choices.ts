export type Choice = { value: string; label: string };

export type ChooserProps = {
  label: string;
  choices: readonly Choice[];
  value: string;
  onChange: (value: string) => void;
};
