import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '../layout/Sheet';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { Choice } from '../ui/Option';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerFace } from './PickerFace';

const searchFrom = 9;
const mostShown = 50;

export interface SelectProps<Value> extends Choice<Value>, LabelledProps {
  placeholder?: string;
  disabled?: boolean;
}

/** One of many, chosen in a sheet that can be searched. */
export function Select<Value>(props: SelectProps<Value>) {
  const { label, options, value, placeholder = 'Choose', error } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <Labelled {...props}>
      <Touchable
        aria-label={`${label}: ${chosen?.label ?? placeholder}`}
        disabled={props.disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <PickerFace
          text={chosen?.label}
          placeholder={placeholder}
          icon="chevron-down"
          invalid={!!error}
        />
      </Touchable>
      {open && <SelectSheet {...props} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Choice<Value> & { onClose: () => void }) {
  const [query, setQuery] = useState('');
  const searchable = options.length >= searchFrom;
  const words = query.toLowerCase().split(/\s+/);
  const matches = options.filter(option => {
    const text = `${option.label} ${option.hint ?? ''}`.toLowerCase();
    return words.every(word => text.includes(word));
  });

  return (
    <Sheet title={label} tall={searchable} onClose={onClose}>
      {searchable && (
        <SearchBox label="Search" value={query} onChange={setQuery} />
      )}
      <Card rows>
        {matches.slice(0, mostShown).map(option => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            icon={option.icon}
            disabled={option.disabled}
            chevron={false}
            trailing={
              option.value === value && (
                <Icon
                  name="checkmark-circle"
                  size={22}
                  tone="brand"
                  label="Chosen"
                />
              )
            }
            onPress={() => {
              onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </Card>
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          {query
            ? 'Nothing matches. Check the spelling.'
            : 'Nothing to choose yet.'}
        </Text>
      )}
      {matches.length > mostShown && (
        <Text tone="muted" align="center">
          Search to find the other {matches.length - mostShown}.
        </Text>
      )}
    </Sheet>
  );
}
