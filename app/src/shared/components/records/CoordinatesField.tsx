import {
  formatCoordinates,
  parseCoordinates,
  pointOf,
  type Place,
} from '@pilotlight/domain';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextInput } from '../form/TextInput';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The names of the form's two values, each a number or null. */
  lat: FieldPath<Values>;
  lng: FieldPath<Values>;
  label?: string;
  hint?: string;
}

/** Unclear text becomes NaN, which no schema accepts. */
function read(text: string): Place & { problem?: string } {
  if (!text.trim()) return { lat: null, lng: null };
  return { lat: NaN, lng: NaN, ...parseCoordinates(text) };
}

/** One box that takes a pasted map link or "lat, lng", and fills two values of a form. */
export function CoordinatesField<Values extends FieldValues, Output>({
  control,
  label = 'Map pin',
  hint = 'Paste a map link, or type latitude and longitude.',
  ...names
}: Props<Values, Output>) {
  const lat = useController({ control, name: names.lat });
  const lng = useController({ control, name: names.lng });
  const [typed, setTyped] = useState('');
  const [left, setLeft] = useState(false);

  const place: Place = {
    lat: lat.field.value ?? null,
    lng: lng.field.value ?? null,
  };
  const point = Number.isNaN(place.lat) ? null : pointOf(place);
  const written = point ? formatCoordinates(point) : '';
  const reading = read(typed);
  const stands =
    Object.is(reading.lat, place.lat) && Object.is(reading.lng, place.lng);
  const error = (lat.fieldState.error ?? lng.fieldState.error)?.message;
  const problem = stands && (left || error) ? reading.problem : undefined;

  return (
    <TextInput
      optional
      selectTextOnFocus
      kind="verbatim"
      label={label}
      hint={point && stands && typed !== written ? `Found ${written}.` : hint}
      ref={lat.field.ref}
      value={stands ? typed : written}
      error={problem ?? error}
      onChange={text => {
        const next = read(text);
        setTyped(text);
        setLeft(false);
        lat.field.onChange(next.lat);
        lng.field.onChange(next.lng);
      }}
      onBlur={() => {
        if (!reading.problem) setTyped(written);
        setLeft(true);
      }}
    />
  );
}
