import type { Part } from '@pilotlight/domain';
import { useState } from 'react';
import { useCan } from '../../../services/session';
import {
  Button,
  LongCard,
  Row,
  SearchBox,
  Sheet,
  Text,
} from '../../../shared/components';
import { searchWords, useParts } from '../hooks/useParts';
import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';

interface Props {
  title: string;
  /** In place of closing. */
  onPick: (part: Part) => void;
  /** Offers to bill what was searched for without listing it. In place of closing. */
  onUnlisted?: (name: string) => void;
  onClose: () => void;
}

/** A sheet that finds a part, or adds one on the spot. */
export function PartPicker({ title, onPick, onUnlisted, onClose }: Props) {
  const manages = useCan('manageParts');
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const parts = useParts(query).filter(part => !part.archived);
  if (adding) {
    return (
      <PartSheet
        name={query.trim()}
        onAdded={onPick}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        (manages || onUnlisted) && (
          <Row wrap>
            {onUnlisted && (
              <Button
                grow
                variant="secondary"
                label="Not on the list"
                onPress={() => onUnlisted(query.trim())}
              />
            )}
            {manages && (
              <Button
                variant="secondary"
                icon="add"
                label="New part"
                onPress={() => setAdding(true)}
              />
            )}
          </Row>
        )
      }
    >
      <SearchBox {...searchWords} value={query} onChange={setQuery} />
      <LongCard
        items={parts}
        renderItem={part => (
          <PartRow part={part} onPress={() => onPick(part)} />
        )}
      />
      {parts.length === 0 && (
        <Text tone="muted" align="center">
          {query ? 'No part matches.' : 'No parts are listed yet.'}{' '}
          {manages
            ? 'Add the one you need with New part.'
            : onUnlisted
              ? 'You can still bill it: choose Not on the list.'
              : 'Write it on the invoice, or ask for it with Needs parts.'}
        </Text>
      )}
    </Sheet>
  );
}
