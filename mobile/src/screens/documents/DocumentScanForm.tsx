import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { useHome } from '../../context/HomeContext';
import { usePorts } from '../../context/PortsContext';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { ScanButtons } from './components/ScanButtons';
import { ScanPageCard } from './components/ScanPageCard';
import { saveScan, scanSchema } from './edits/scans';
import { useFolderOptions } from './hooks/useFolders';
import { useScanPages } from './hooks/useScanPages';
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
    onSubmit: async (scan): Promise<void> => {
      if (intake.isBusy) throw new Error('The last page is still being added. Try again in a moment.');
      const highlightId = await saveScan(home, scan, clock.now());
      const folder = scan.folderId && home.records.get(documentFolderKind, scan.folderId);
      if (folder) open({ name: 'DocumentFolder', params: { folderId: folder.id, highlightId } });
      else open({ name: 'Documents', params: { highlightId } });
    },
  });
  const { pages, validationMessage, intake, rotatePage, movePageUp, removePage } = useScanPages(form.control);

  return (
    <FormScreen
      form={form}
      title="Scan a document"
      saveLabel="Save as PDF"
      footer={<ScanButtons intake={intake} nextPageNumber={pages.length + 1} />}
    >
      <TextField control={form.control} name="name" label="Name" selectTextOnFocus returnKeyType="done" />
      {folderOptions.length > 1 && (
        <SelectField control={form.control} name="folderId" label="Folder" options={folderOptions} />
      )}
      {pages.map((page, index) => (
        <ScanPageCard
          key={page.fileId}
          fileId={page.fileId}
          rotationDegrees={page.rotationDegrees}
          pageNumber={index + 1}
          onRotate={() => rotatePage(index, page)}
          onMoveUp={() => movePageUp(index)}
          onRemove={() => removePage(index, page)}
        />
      ))}
      {pages.length === 0 && (
        <Notice icon="sun" message="Lay each page flat in good light and fill the frame. The pages become one PDF." />
      )}
      {validationMessage ? <Notice variant="error" message={validationMessage} /> : null}
    </FormScreen>
  );
}
