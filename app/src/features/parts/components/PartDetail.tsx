import { editPart, Part } from '@pilotlight/domain';
import { useState } from 'react';
import { save, useRow } from '../../../services/sync';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
} from '../../../shared/components';
import { CostHistory } from './CostHistory';
import { PartSheet } from './PartSheet';
import { PartSummary } from './PartSummary';
import { StockHistory } from './StockHistory';
import { StockSheet, type StockTask } from './StockSheet';

export function PartDetail({ partId }: { partId: string }) {
  const part = useRow(Part, partId);
  const [sheet, setSheet] = useState<StockTask | 'edit' | null>(null);
  const close = () => setSheet(null);
  if (!part) {
    return (
      <Screen title="Part">
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title="This part could not be found"
          message="Look for it in the Parts list."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={part.name}
      subtitle={part.sku}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit part"
          onPress={() => setSheet('edit')}
        />
      }
      footer={
        <Button
          icon="download-outline"
          label="Receive stock"
          onPress={() => setSheet('receive')}
        />
      }
    >
      {part.needsRecount && (
        <Notice
          tone="warning"
          title="Please recount this part"
          message="A job was finished with more of it than was in stock."
        />
      )}
      <PartSummary part={part} onStart={setSheet} />
      <CostHistory partId={partId} />
      <StockHistory partId={partId} />
      <Button
        variant="quiet"
        label={part.archived ? 'Restore part' : 'Archive part'}
        onPress={() =>
          save(editPart.with({ id: partId, archived: !part.archived }))
        }
      />
      {sheet === 'edit' ? (
        <PartSheet part={part} onClose={close} />
      ) : (
        sheet && <StockSheet part={part} kind={sheet} onClose={close} />
      )}
    </Screen>
  );
}
