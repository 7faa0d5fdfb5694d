import { axiosFileMover } from '@twofold/dev/stand-ins/axiosFileMover';
import { httpBackend } from '@twofold/mobile/adapters/httpBackend';
import { WebSocket } from 'ws';

export const connectOverHttp = httpBackend({ WebSocket, fileMover: axiosFileMover });
