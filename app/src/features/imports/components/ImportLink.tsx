import { importPermissions, type ImportKind } from '@pilotlight/domain';
import { useCan } from '../../../services/session';
import { Button } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

/** For an empty list. Draws nothing for those who may not import. */
export function ImportLink({ kind }: { kind: ImportKind }) {
  const navigation = useAppNavigation();
  if (!useCan(importPermissions[kind])) return null;
  return (
    <Button
      variant="quiet"
      icon="cloud-upload-outline"
      label="Import from a spreadsheet"
      onPress={() => navigation.navigate('Import', { kind })}
    />
  );
}
