import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput.types';

// Keeps a half-typed year, which the browser reads as 0002, from being chosen.
const widestRange = {
  date: { min: '1900-01-01', max: '9999-12-31' },
  time: { min: undefined, max: undefined },
};

/** The browser's own input lies unseen over the face until it is typed in. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  min = widestRange[mode].min,
  max = widestRange[mode].max,
  disabled,
  style,
  children,
}: DateTimeInputProps) {
  const [typing, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<string | null>(null);

  return (
    <View style={style}>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        style={typing ? overlay : unseen}
        onChange={({ target }) => {
          const finished = target.value !== '' && target.validity.valid;
          setUnfinished(finished ? null : target.value);
          if (finished) onChange(target.value);
        }}
        onClick={({ currentTarget }) => {
          // Firefox and Safari on a desktop have no picker for times.
          if (mode === 'time') setTyping(true);
          currentTarget.showPicker();
        }}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          setUnfinished(null);
        }}
      />
    </View>
  );
}

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  appearance: 'none',
  padding: '0 12px',
  border: 0,
  borderRadius: 8,
  font: '16px system-ui, sans-serif',
  cursor: 'pointer',
};
const unseen = { ...overlay, opacity: 0 };
