// @exodus/bytes takes a global Buffer to mean Node, and would then treat Expo's UTF-8-only TextDecoder as complete.
// A phone has no Buffer, so the library is loaded without it.

const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
