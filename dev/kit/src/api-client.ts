import type { Tokens } from '@kitesurf/domain/auth';

interface ApiResponse {
  status: number;
  headers: Headers;
  text: string;
  body: unknown;
}

/** Calls the API over HTTP as one rider, or signed out. The verb methods throw on an error status. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    public tokens: Tokens | null = null,
  ) {}

  get id(): string {
    if (!this.tokens) throw new Error('The client is signed out');
    return this.tokens.riderId;
  }

  /** Renews an expired access token once, as the app does. */
  async request(method: string, path: string, body?: object): Promise<ApiResponse> {
    const response = await this.requestOnce(method, path, body);
    return response.status === 401 && (await this.refreshTokens())
      ? this.requestOnce(method, path, body)
      : response;
  }

  async requestOnce(method: string, path: string, body?: object): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const text = await response.text();
    return {
      status,
      headers,
      text,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined,
    };
  }

  async refreshTokens(): Promise<boolean> {
    if (!this.tokens) return false;
    const { status, body } = await this.requestOnce('POST', '/auth/refresh', {
      refreshToken: this.tokens.refreshToken,
    });
    if (status === 200) this.tokens = body as Tokens;
    return status === 200;
  }

  get<Body>(path: string): Promise<Body> {
    return this.requestBody('GET', path);
  }

  async list<Item>(path: string): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(path)).items;
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.requestBody('POST', path, body);
  }

  put(path: string, body?: object): Promise<void> {
    return this.requestBody('PUT', path, body);
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.requestBody('PATCH', path, body);
  }

  delete(path: string, body?: object): Promise<void> {
    return this.requestBody('DELETE', path, body);
  }

  private async requestBody<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await this.request(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} gave ${response.status}: ${response.text}`);
    }
    return response.body as Body;
  }
}
