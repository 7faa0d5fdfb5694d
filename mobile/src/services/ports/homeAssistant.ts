export interface HomeAssistantRequest {
  url: string;
  token: string;
  /** Sent as JSON with POST. Without it, the method is GET. */
  body?: object;
}

export interface HomeAssistantResponse {
  status: number;
  body: string;
}

/** HTTP transport to the user's Home Assistant server. */
export interface HomeAssistant {
  /** Resolves for every HTTP status, rejects on a network error or timeout, and never retries. */
  sendRequest(request: HomeAssistantRequest): Promise<HomeAssistantResponse>;
}
