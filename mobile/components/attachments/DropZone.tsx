import type { ReactNode } from 'react';

import type { DroppedFile } from '@/utils/fileState';

export interface DropZoneProps {
  onDrop: (files: DroppedFile[]) => void;
  /** The buttons that pick files instead. */
  children: ReactNode;
}

/** Only a browser has files to drag. */
export function DropZone({ children }: DropZoneProps) {
  return children;
}
