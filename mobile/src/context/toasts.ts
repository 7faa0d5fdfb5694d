import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** The places that can show it. The last is in front. */
  outlets: readonly string[];
}

const PLAIN_MS = 3000;
const UNDO_MS = 6000;

/** One toast at a time. It outlives the screen that raised it. */
export class Toasts {
  readonly state = createStore<ToastState>(() => ({ toast: null, outlets: [] }));
  private timer?: ReturnType<typeof setTimeout>;

  show(toast: Toast): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.dismiss(), toast.onUndo ? UNDO_MS : PLAIN_MS);
    this.state.setState({ toast });
  }

  dismiss(): void {
    clearTimeout(this.timer);
    this.state.setState({ toast: null });
  }

  undo(): void {
    const { toast } = this.state.getState();
    this.dismiss();
    toast?.onUndo?.();
  }

  /** Gives the function that takes the outlet away again. */
  addOutlet(id: string): () => void {
    this.state.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => this.state.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }
}
