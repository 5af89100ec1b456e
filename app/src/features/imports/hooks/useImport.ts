import {
  importLimits,
  inMegabytes,
  invalid,
  type ImportChoices,
  type ImportKind,
} from '@pilotlight/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { importsApi } from '../../../services/api/imports.api';
import { pickFile } from '../../../services/device/files';
import { flushOutbox, newId } from '../../../services/sync';

interface ChosenFile {
  id: string;
  name: string;
  bytes: ArrayBuffer;
}

export function useImport(kind: ImportKind) {
  const [file, setFile] = useState<ChosenFile>();
  const [choices, setChoices] = useState<ImportChoices>({});

  const preview = useQuery({
    queryKey: ['import', file?.id, kind, choices],
    queryFn: file
      ? ({ signal }) => importsApi.preview(kind, file.bytes, choices, signal)
      : skipToken,
    // The columns stay on the screen while a change to them is checked.
    placeholderData: (last, lastQuery) =>
      lastQuery?.queryKey[1] === file?.id ? last : undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  const run = useMutation({
    async mutationFn({ bytes }: ChosenFile) {
      // Someone added offline must be known to the server, or the file would add them again.
      await flushOutbox();
      return importsApi.run(kind, bytes, choices);
    },
  });

  function startWith(next?: ChosenFile) {
    setFile(next);
    setChoices({});
    run.reset();
  }

  async function chooseFile() {
    const picked = await pickFile(['csv', 'xlsx']);
    if (!picked) return;
    if (picked.size > importLimits.fileBytes) {
      throw invalid(
        `This file is larger than ${inMegabytes(importLimits.fileBytes)}. Split it, and import each part.`,
      );
    }
    startWith({ id: newId(), name: picked.name, bytes: await picked.read() });
  }

  return {
    file,
    chooseFile,
    startOver: () => startWith(),
    choices,
    setChoices,
    preview,
    run,
  };
}
