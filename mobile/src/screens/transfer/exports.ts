export { TransferProgress } from './components/TransferProgress';
export { ExportFlow } from './ExportFlow';
export { ExportScreen } from './ExportScreen';
export { ImportFlow } from './ImportFlow';
export { ImportScreen } from './ImportScreen';
