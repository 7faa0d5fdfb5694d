import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useHome } from '../../context/HomeContext';
import { usePorts } from '../../context/PortsContext';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { ScanPagesField } from './components/ScanPagesField';
import { saveScan, scanSchema } from './edits/scans';
import { useFolderOptions } from './hooks/useFolders';
import { documentFolderKind } from './kinds';

export function DocumentScanForm({ route: { params } }: ScreenProps<'DocumentScanForm'>): ReactElement {
  const home = useHome();
  const { clock } = usePorts();
  const { open } = useNavigate();
  const folderOptions = useFolderOptions();
  const defaultName = `Scan ${useFormats().date(useToday())}`;

  const form = useSchemaForm({
    schema: scanSchema,
    defaults: { name: defaultName, folderId: params.folderId, pages: [] },
    onSubmit: async (scan) => {
      const highlightId = await saveScan(home, scan, clock.now());
      const folder = scan.folderId && home.records.get(documentFolderKind, scan.folderId);
      if (folder) open({ name: 'DocumentFolder', params: { folderId: folder.id, highlightId } });
      else open({ name: 'Documents', params: { highlightId } });
    },
  });

  return (
    <FormScreen form={form} title="Scan a document" saveLabel="Save as PDF">
      <TextField control={form.control} name="name" label="Name" selectTextOnFocus returnKeyType="done" />
      {folderOptions.length > 1 && (
        <SelectField control={form.control} name="folderId" label="Folder" options={folderOptions} />
      )}
      <ScanPagesField control={form.control} />
    </FormScreen>
  );
}
