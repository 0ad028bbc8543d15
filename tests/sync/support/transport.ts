import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface Exchange {
  config: InternalAxiosRequestConfig;
  /** Sends the request to the server. Each call sends it again. */
  send: () => Promise<AxiosResponse>;
}

export type Fault = (exchange: Exchange) => Promise<AxiosResponse>;

/** Real HTTP, with faults injected between one device and the server. */
export interface Transport {
  adapter: AxiosAdapter;
  /** Every attempted request, including the dropped ones. */
  listRequests(path: string): InternalAxiosRequestConfig[];
  /** Applies `fault` to the requests whose path starts with `pathPrefix`. */
  injectFault(pathPrefix: string, fault: Fault): void;
  clearFaults(): void;
}

export const dropRequest: Fault = ({ config }) =>
  Promise.reject(
    new AxiosError('Injected network error', AxiosError.ERR_NETWORK, config),
  );

export const dropResponse: Fault = async (exchange) => {
  await Promise.allSettled([exchange.send()]);
  return dropRequest(exchange);
};

export const duplicateRequest: Fault = async ({ send }) => {
  const duplicate = Promise.allSettled([send()]);
  try {
    return await send();
  } finally {
    await duplicate;
  }
};

/** Answers without reaching the server, as a proxy in front of it would. */
export function respondWith(
  status: number,
  data: unknown = '<html>Proxy</html>',
  headers: Record<string, string> = {},
): Fault {
  return async ({ config }) => {
    const response = { status, statusText: '', data, headers, config };
    if (status >= 300) {
      throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
    }
    return response;
  };
}

/** Applies `fault` to the request with the given 1-based number only. */
export function limitToRequest(requestNumber: number, fault: Fault): Fault {
  let requestCount = 0;
  return (exchange) => {
    requestCount += 1;
    return requestCount === requestNumber ? fault(exchange) : exchange.send();
  };
}

export interface ResponseHold {
  fault: Fault;
  /** Resolves once the server has answered and the response is held. */
  held: Promise<void>;
  release: () => void;
}

export function createResponseHold(): ResponseHold {
  let signalHeld = (): void => {};
  let release = (): void => {};
  const held = new Promise<void>((resolve) => (signalHeld = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  return {
    held,
    release,
    async fault({ send }) {
      const response = await send();
      signalHeld();
      await released;
      return response;
    },
  };
}

export function createTransport(): Transport {
  const sendRequest = axios.getAdapter('http');
  const requests: InternalAxiosRequestConfig[] = [];
  const faultsByPathPrefix = new Map<string, Fault>();

  return {
    adapter(config) {
      requests.push(config);
      const send = (): Promise<AxiosResponse> => sendRequest(config);
      const [, fault] =
        [...faultsByPathPrefix].find(([pathPrefix]) =>
          config.url?.startsWith(pathPrefix),
        ) ?? [];
      return fault ? fault({ config, send }) : send();
    },
    listRequests: (path) => requests.filter(({ url }) => url === path),
    injectFault(pathPrefix, fault) {
      faultsByPathPrefix.set(pathPrefix, fault);
    },
    clearFaults: () => faultsByPathPrefix.clear(),
  };
}
