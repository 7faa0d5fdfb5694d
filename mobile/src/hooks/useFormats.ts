import { usePorts } from '../context/PortsContext';
import { formatsFor, type Formats } from '../utils/formats';

export function useFormats(): Formats {
  return formatsFor(usePorts().region.locale);
}
