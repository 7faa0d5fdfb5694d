import type { Printer } from '@twofold/mobile/src/services/ports/printer';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';

const PAGE_STYLE = { width: '100%', height: '65vh', border: 0, background: 'white' };

export const browserPrinter: Printer = {
  printHtml: (html) =>
    presentSheet('Print', (close) => (
      <>
        <iframe title="Page to print" sandbox="" srcDoc={html} style={PAGE_STYLE} />
        <Button label="Done" isPrimary onPress={close} />
      </>
    )),
};
