import type { ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Themed } from './Themed';

interface SystemSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** What the phone itself would draw over the app. */
export function SystemSheet({ title, onClose, children }: SystemSheetProps): ReactElement {
  return (
    <Themed>
      <dialog
        className="sheet stack"
        aria-label={title}
        closedby="any"
        ref={(dialog) => dialog?.showModal()}
        onClose={onClose}
      >
        <h2>{title}</h2>
        {children}
      </dialog>
    </Themed>
  );
}

/** Shows a sheet from outside React, and resolves when it closes. */
export function presentSheet(title: string, content: (close: () => void) => ReactNode): Promise<void> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<void>((resolve) => {
    const close = (): void => resolve();
    root.render(
      <SystemSheet title={title} onClose={close}>
        {content(close)}
      </SystemSheet>,
    );
  }).finally(() => {
    root.unmount();
    host.remove();
  });
}
