import { useEffect, useState } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useHome } from '../../../context/HomeContext';
import { useToast } from '../../../context/ToastContext';
import type { Scan, scanSchema } from '../edits/scans';
import { useFileIntake, type FileIntake } from './useFileIntake';

type Page = Scan['pages'][number];

interface ScanPages {
  pages: readonly Page[];
  validationMessage: string | undefined;
  intake: FileIntake;
  rotatePage: (index: number, page: Page) => void;
  movePageUp: (index: number) => void;
  removePage: (index: number, page: Page) => void;
}

/** Edits the form's `pages`. Each photo is stored as a draft file, and all drafts are deleted on unmount. */
export function useScanPages(control: Control<z.input<typeof scanSchema>, unknown, Scan>): ScanPages {
  const { files } = useHome();
  const showToast = useToast();
  const { fields, append, insert, remove, swap, update } = useFieldArray({ control, name: 'pages' });
  const { errors } = useFormState({ control, name: 'pages' });
  const [draftFileIds] = useState<string[]>([]);

  useEffect(() => () => void files.deleteUnreferenced(draftFileIds), [files, draftFileIds]);

  const intake = useFileIntake(async (photo) => {
    const fileId = await files.add(photo);
    draftFileIds.push(fileId);
    append({ fileId, rotationDegrees: 0 });
  });

  return {
    pages: fields,
    validationMessage: errors.pages?.root?.message ?? errors.pages?.message,
    intake,
    rotatePage: (index, page) => update(index, { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 }),
    movePageUp: (index) => swap(index, index - 1),
    removePage(index, page) {
      remove(index);
      showToast(`Page ${index + 1} removed`, { onUndo: () => insert(index, page) });
    },
  };
}
