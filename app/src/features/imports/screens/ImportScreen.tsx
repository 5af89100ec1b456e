import {
  can,
  formatCount,
  importKinds,
  importPermissions,
} from '@pilotlight/domain';
import { isTemporary } from '../../../services/api';
import { usePerson } from '../../../services/session';
import { useOnline } from '../../../services/sync';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  messageOf,
  Notice,
  OfflineNotice,
  PillSwitch,
  Screen,
  Skeleton,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { ImportProgress } from '../components/ImportProgress';
import { Preview } from '../components/Preview';
import { Problems } from '../components/Problems';
import { useImport } from '../hooks/useImport';
import { counted, lists } from '../lists';

export default function ImportScreen({
  navigation,
  route,
}: ScreenProps<'Import'>) {
  const person = usePerson();
  const online = useOnline();
  const kinds = importKinds.filter(one => can(person, importPermissions[one]));
  const kind =
    kinds.find(one => one === route.params?.kind) ?? kinds[0] ?? 'customers';
  const { title, entity, advice } = lists[kind];
  const { file, chooseFile, startOver, choices, setChoices, preview, run } =
    useImport(kind);
  const expected = preview.data?.created ?? 0;
  const frame = { title: `Import ${kind}`, width: 'narrow' } as const;
  const offline = !online && (
    <OfflineNotice message="Importing needs signal." />
  );

  if (!file) {
    return (
      <Screen
        {...frame}
        footer={
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            disabled={!online}
            onPress={chooseFile}
          />
        }
      >
        {offline}
        {kinds.length > 1 && (
          <PillSwitch
            label="What to import"
            options={kinds.map(value => ({ value, label: lists[value].title }))}
            value={kind}
            onChange={chosen => navigation.setParams({ kind: chosen })}
          />
        )}
        <EmptyState
          icon="cloud-upload-outline"
          title={`Bring your ${kind}`}
          message={`${advice} You see a preview before anything is saved.`}
        />
      </Screen>
    );
  }

  if (run.isPending) {
    return (
      <Screen {...frame}>
        <ImportProgress entity={entity} expected={expected} />
      </Screen>
    );
  }

  if (run.data) {
    const { created, skipped } = run.data;
    return (
      <Screen
        {...frame}
        footer={
          <Button
            label={`See your ${kind}`}
            onPress={() => navigation.popTo(title)}
          />
        }
      >
        <Notice
          tone="success"
          title={`Added ${counted(created, entity.noun)}`}
          message={
            skipped > 0
              ? `Skipped ${formatCount(skipped)}, for the reasons below.`
              : undefined
          }
          action={{ label: 'Import another file', onPress: startOver }}
        />
        <Problems report={run.data} />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        expected > 0 && (
          <Button
            label={`Import ${counted(expected, entity.noun)}`}
            busy={preview.isFetching}
            disabled={!online || preview.isFetching}
            onPress={() => run.mutate(file)}
          />
        )
      }
    >
      {offline}
      <Card rows>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          actions={
            <Button
              variant="quiet"
              compact
              label="Change file"
              onPress={chooseFile}
            />
          }
        />
      </Card>
      {run.error && (
        <Notice
          tone="danger"
          title="The import may not have finished"
          message={`${messageOf(run.error)} Importing again adds only what is missing.`}
        />
      )}
      {preview.error && (
        <Notice
          tone="danger"
          title="This file could not be read"
          message={messageOf(preview.error)}
          action={
            isTemporary(preview.error)
              ? { label: 'Try again', onPress: () => preview.refetch() }
              : undefined
          }
        />
      )}
      {preview.isPending && <Skeleton />}
      {preview.data && (
        <Preview
          kind={kind}
          report={preview.data}
          choices={choices}
          onChange={setChoices}
        />
      )}
    </Screen>
  );
}
