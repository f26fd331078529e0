import type { Attachment } from '@tender/models';

import { useKeptValues } from '@/hooks/core/useKept';
import { fileChangesIn, filesName } from '@/stores/unsentFiles';
import { stillToDo } from '@/utils/fileChanges';

/** The names of the files that were picked for a tender, or for the bid on it, and that the server does not have. */
export function useMissingFiles(tenderId: string, attached: Attachment[]): string[] {
  return stillToDo(fileChangesIn(useKeptValues(filesName(tenderId))), attached).picked.map(({ name }) => name);
}
