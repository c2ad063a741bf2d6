/* eslint-disable @typescript-eslint/no-explicit-any -- Callers that need types name them; tests read bodies untyped. */

export interface ApiResponse<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed JSON, a string for text types, or a Buffer. */
  body: Body;
}

type RequestHeaders = Record<string, string>;
type SendRequest = <Body = any>(
  path: string,
  body?: unknown,
  headers?: RequestHeaders,
) => Promise<ApiResponse<Body>>;

export interface ApiClient extends Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  SendRequest
> {
  accessToken?: string;
}

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('Content-Type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (contentType.includes('json')) {
    return JSON.parse(bytes.toString());
  }
  return contentType.startsWith('text/') || bytes.length === 0
    ? bytes.toString()
    : bytes;
}

/** An HTTP client for demo data, tests and benchmarks. A body is sent as JSON unless it is FormData or a Buffer. */
export function createApiClient(
  baseUrl: string,
  accessToken?: string,
): ApiClient {
  const createSender =
    (method: string): SendRequest =>
    async (path, body, headers) => {
      const isJson =
        body !== undefined &&
        !(body instanceof FormData) &&
        !Buffer.isBuffer(body);
      const response = await fetch(new URL(path, baseUrl), {
        method,
        redirect: 'manual',
        headers: {
          ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
          ...(isJson && {'Content-Type': 'application/json'}),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
      });
      return {
        status: response.status,
        headers: response.headers,
        body: (await readBody(response)) as any,
      };
    };
  return {
    accessToken,
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Returns the response's body, or throws when its status is 400 or above. */
export async function requireSuccess<Body = any>(
  request: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const {status, body} = await request;
  if (status >= 400) {
    throw new Error(
      `Request failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

export function buildFileForm(
  fileName: string,
  content: Uint8Array | string,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  form.append(
    'file',
    new Blob([typeof content === 'string' ? content : new Uint8Array(content)]),
    fileName,
  );
  return form;
}
