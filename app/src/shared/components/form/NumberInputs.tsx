import { parseAmount, plainAmount } from '@pilotlight/domain';
import { useState } from 'react';
import { TextInput, type TextInputProps } from './TextInput';

export interface NumberInputProps extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'kind'
> {
  value: number | null;
  /** Gets null for no text, and NaN, which no schema accepts, for unclear text. */
  onChange: (value: number | null) => void;
  kind?: 'digits' | 'decimal' | 'signed';
}

interface Spelling {
  read: (text: string) => { value: number; problem?: string };
  write: (value: number) => string;
}

const dollars: Spelling = {
  write: plainAmount,
  read(text) {
    const parsed = parseAmount(text);
    return 'cents' in parsed
      ? { value: parsed.cents }
      : { value: NaN, ...parsed };
  },
};

const plain: Spelling = {
  write: String,
  read: text =>
    /^-?(\d+(\.\d*)?|\.\d+)$/.test(text)
      ? { value: Number(text) }
      : { value: NaN, problem: 'Use digits only, with a point for decimals.' },
};

/** An amount in cents, typed as dollars. */
export function MoneyInput(props: NumberInputProps) {
  return (
    <ParsedInput prefix="$" placeholder="0.00" {...props} spelling={dollars} />
  );
}

export function NumberInput(props: NumberInputProps) {
  return <ParsedInput {...props} spelling={plain} />;
}

function ParsedInput({
  spelling,
  value,
  onChange,
  onBlur,
  error,
  kind = 'decimal',
  ...input
}: NumberInputProps & { spelling: Spelling }) {
  const [typed, setTyped] = useState('');
  const [left, setLeft] = useState(false);

  const read = (text: string) =>
    text.trim()
      ? spelling.read(text.trim())
      : { value: null, problem: undefined };

  // What was typed stands for as long as it means the value, so "1." stays "1.".
  const reading = read(typed);
  const stands = Object.is(reading.value, value);
  const written =
    value === null || Number.isNaN(value) ? '' : spelling.write(value);
  const problem = stands && (left || error) ? reading.problem : undefined;

  return (
    <TextInput
      selectTextOnFocus
      {...input}
      kind={kind}
      value={stands ? typed : written}
      error={problem ?? error}
      onChange={text => {
        setTyped(text);
        setLeft(false);
        onChange(read(text).value);
      }}
      onBlur={() => {
        if (!reading.problem) setTyped(written);
        setLeft(true);
        onBlur?.();
      }}
    />
  );
}
