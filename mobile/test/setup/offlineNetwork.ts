// Every network API fails immediately, so that no test opens a connection.

class FailingXmlHttpRequest extends EventTarget {
  onerror = null;
  upload = new EventTarget();

  open() {}
  setRequestHeader() {}
  abort() {}

  send() {
    queueMicrotask(() => this.onerror?.(new Event('error')));
  }
}

class FailingWebSocket extends EventTarget {
  constructor() {
    super();
    queueMicrotask(() => this.dispatchEvent(new Event('error')));
  }

  close() {}
}

Object.assign(globalThis, {
  XMLHttpRequest: FailingXmlHttpRequest,
  WebSocket: FailingWebSocket,
  fetch: () => Promise.reject(new TypeError('Network request failed')),
});
