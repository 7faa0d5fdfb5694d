import { z } from 'zod';
import type { HomeAssistant } from '../ports/homeAssistant';
import type { ServiceCall } from './commands';
import { parseEntities, type Entity } from './entities';
import { SmartHomeError, type SmartHomeErrorCode } from './errors';
import type { Credentials } from './store';

const ERROR_CODES_BY_STATUS: Partial<Record<number, SmartHomeErrorCode>> = {
  401: 'tokenRejected',
  403: 'ipBanned',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

const statesSchema = z.array(z.unknown());

/** Home Assistant's REST API. Each method sends exactly one request and rejects with a `SmartHomeError`. */
export class HomeAssistantApi {
  constructor(
    private readonly transport: HomeAssistant,
    private readonly credentials: Credentials,
  ) {}

  async getEntities(): Promise<Entity[]> {
    return parseEntities(await this.requestStates('/api/states'));
  }

  async callService({ service, body }: ServiceCall): Promise<void> {
    await this.requestStates(`/api/services/${service}`, body);
  }

  private async requestStates(path: string, body?: object): Promise<unknown[]> {
    const { baseUrl, token } = this.credentials;
    const response = await this.transport.sendRequest({ url: baseUrl + path, token, body }).catch(() => {
      // The transport's error is dropped, because it holds the request headers and so the token.
      throw new SmartHomeError('unreachable');
    });
    if (response.status !== 200) {
      throw new SmartHomeError(ERROR_CODES_BY_STATUS[response.status] ?? 'unexpectedResponse');
    }
    try {
      return statesSchema.parse(JSON.parse(response.body));
    } catch {
      throw new SmartHomeError('unexpectedResponse');
    }
  }
}
