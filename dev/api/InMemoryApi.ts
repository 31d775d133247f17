import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { routes, type RouteName } from './routes';
import { ApiState, HttpError } from './state';

export const IN_MEMORY_BASE_URL = 'https://api.test';

/** "offline" drops the request, and "hang" leaves it unanswered until the client's timeout. */
type Failure = HttpError | 'offline' | 'hang';

interface RecordedRequest {
  route: RouteName;
  path: Record<string, string>;
  body: unknown;
}

function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const requestLine = `${config.method?.toUpperCase()} ${config.url?.replace(IN_MEMORY_BASE_URL, '')}`;
  for (const route of Object.keys(routes) as RouteName[]) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    if (match) {
      return { route, path: { ...match.groups }, body: config.data && JSON.parse(config.data) };
    }
  }
  throw new Error(`No route matches "${requestLine}".`);
}

/** An axios adapter that serves `ApiState`. */
export class InMemoryApi extends ApiState {
  isReachable = true;
  readonly requests: RecordedRequest[] = [];
  private readonly failures = new Map<RouteName, Failure>();
  private readonly delays = new Map<RouteName, Promise<void>>();

  /** Fails every request to `route` until the returned function is called. */
  failRoute(route: RouteName, failure: Failure = new HttpError(500, 'internal_error')): () => void {
    this.failures.set(route, failure);
    return () => void this.failures.delete(route);
  }

  /** Delays every request to `route` until the returned function is called. */
  holdRoute(route: RouteName): () => void {
    let releaseRoute = (): void => undefined;
    this.delays.set(route, new Promise((resolve) => (releaseRoute = resolve)));
    return releaseRoute;
  }

  getRequests(route: RouteName): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = parseRequest(config);
    this.requests.push(request);
    await this.delays.get(request.route);

    const failure = this.isReachable ? this.failures.get(request.route) : 'offline';
    if (failure === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (failure === 'hang') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    }

    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      if (failure) {
        throw failure;
      }
      return { ...response, data: JSON.stringify(this.handleRequest(request, config)) ?? '' };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message, headers } = error;
      const errorResponse = { ...response, status, headers, data: { code, message } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  private handleRequest(request: RecordedRequest, config: InternalAxiosRequestConfig): unknown {
    const isPublic = /^POST \/auth\/(email|oauth)/.test(request.route);
    if (!isPublic && config.headers.Authorization !== `Bearer ${this.session.token}`) {
      throw new HttpError(401, 'unauthorized');
    }
    // parseRequest has matched the request to this handler's route.
    return routes[request.route](this, request as never);
  }
}
