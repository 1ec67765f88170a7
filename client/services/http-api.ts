import { createApi, type Api } from '@nightjar/domain/api/calls';
import { API_PREFIX, toRequest, type Call } from '@nightjar/domain/api/define';
import { ApiError, errorBody } from '@nightjar/domain/api/errors';
import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import { isRefusal, UnreachableError } from './errors';

const TIMEOUT_MS = 15_000;
/** Years of visits take minutes to download. */
const EXPORT_TIMEOUT_MS = 600_000;

export interface Credentials {
  currentToken: () => string | undefined;
  onLapsed: () => void;
}

/** An error page that is not ours comes from a proxy or a captive portal. */
function toError({ data }: AxiosResponse<unknown>) {
  const body = errorBody.safeParse(data);
  if (!body.success) return new UnreachableError();
  const { code, message, ...details } = body.data;
  return new ApiError(code, message, details);
}

const isExport = (call: Call) => call.path.endsWith('.csv');

function isSuccess(call: Call, { status, headers, data }: AxiosResponse<unknown>) {
  if (!call.output) return status === 204;
  if (isExport(call)) return status === 200 && String(headers['content-type']).includes('csv');
  return status < 300 && typeof data === 'object';
}

export function createHttpApi(serverUrl: string, { currentToken, onLapsed }: Credentials): Api {
  const http = axios.create({
    baseURL: serverUrl + API_PREFIX,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return createApi(async (call, input) => {
    const token = call.access === 'public' ? undefined : currentToken();
    const response = await http
      .request<unknown>({
        ...toRequest(call, input),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        timeout: isExport(call) ? EXPORT_TIMEOUT_MS : TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        throw new UnreachableError({ timedOut: error.code === AxiosError.ETIMEDOUT });
      });

    // An answer for a member who has since left must neither reach nor sign out the next one.
    if (token && token !== currentToken()) throw new ApiError('unauthenticated', 'Signed out');
    if (isSuccess(call, response)) return call.output && response.data;
    const error = toError(response);
    if (token && isRefusal(error, 'unauthenticated')) onLapsed();
    throw error;
  });
}
