import { useEffect, useState } from 'react';
import { useHome } from '../../../context/HomeContext';
import { useFileIntake, type FileIntake } from './useFileIntake';

/** Stores each photographed page as a draft file, and deletes all of them on unmount. */
export function useScanIntake(onPageAdded: (fileId: string) => void): FileIntake {
  const { files } = useHome();
  const [draftFileIds] = useState<string[]>([]);

  useEffect(() => () => void files.deleteUnreferenced(draftFileIds), [files, draftFileIds]);

  return useFileIntake(async (photo) => {
    const fileId = await files.add(photo);
    draftFileIds.push(fileId);
    onPageAdded(fileId);
  });
}
