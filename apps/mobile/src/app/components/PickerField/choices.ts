export type Choice = { value: string; label: string };

export type ChooserProps = {
  label: string;
  choices: readonly Choice[];
  value: string;
  /** A wheel also reports what it rests on along the way, so the last call alone must decide the outcome. */
  onChange: (value: string) => void;
};
