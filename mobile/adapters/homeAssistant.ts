import axios from 'axios';
import type { HomeAssistant } from '../src/services/ports/homeAssistant';

// Android's HTTP client has no default timeout.
const DEFAULT_TIMEOUT_MS = 8000;

export function createHomeAssistant(timeoutMs = DEFAULT_TIMEOUT_MS): HomeAssistant {
  return {
    async sendRequest({ url, token, body }) {
      const { status, data } = await axios.request<string>({
        method: body ? 'POST' : 'GET',
        url,
        data: body,
        headers: { Authorization: `Bearer ${token}` },
        timeout: timeoutMs,
        responseType: 'text',
        validateStatus: null,
      });
      return { status, body: data };
    },
  };
}
