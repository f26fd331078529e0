import type { Attachment } from '@tender/models';

import { useKeptValues } from '@/hooks/core/useKept';
import { fileChangesIn, filesName } from '@/stores/unsentFiles';
import { stillToDo } from '@/utils/fileChanges';

/** The names of the files that were picked in a form, and that the server does not have. */
export function useMissingFiles(formId: string, attached: Attachment[]): string[] {
  return stillToDo(fileChangesIn(useKeptValues(filesName(formId))), attached).picked.map(({ name }) => name);
}
