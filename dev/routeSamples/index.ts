import {stringify, type ParsedUrlQueryInput} from 'node:querystring';
import type {Route} from '../../server/src/http/defineRoute';
import {buildFileForm, type ApiClient, type ApiResponse} from '../apiClient';
import {accountSamples} from './accountSamples';
import {groupSamples} from './groupSamples';
import {itemSamples} from './itemSamples';
import {loanSamples} from './loanSamples';
import type {RequestSample, SampleScope} from './sampleScope';

/** One valid request for every route, for the permission tests, the input tests and the benchmark. */
const routeSamples = {
  ...accountSamples,
  ...groupSamples,
  ...itemSamples,
  ...loanSamples,
};

export type CompleteSample = RequestSample &
  Required<Pick<RequestSample, 'params' | 'sender'>>;

export function getRouteKey({method, path}: Route): string {
  return `${method.toUpperCase()} ${path}`;
}

export async function buildSample(
  route: Route,
  scope: SampleScope,
): Promise<CompleteSample> {
  const sample = await routeSamples[getRouteKey(route)]?.(scope);
  if (!sample) {
    throw new Error(`${getRouteKey(route)} has no entry in dev/routeSamples/`);
  }
  return {
    sender: scope.admin,
    ...sample,
    params: {
      ...(route.path.includes(':id') && {id: scope.groupId}),
      ...sample.params,
    },
  };
}

/** Unlike encodeURIComponent, accepts an unpaired surrogate. */
function encodeComponent(value: unknown): string {
  return encodeURIComponent(Buffer.from(String(value)).toString());
}

export function sendSample(
  route: Route,
  {params, query, body, file}: CompleteSample,
  client: ApiClient,
): Promise<ApiResponse> {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeComponent(params[name]),
  );
  const queryString = stringify(query as ParsedUrlQueryInput, '&', '=', {
    encodeURIComponent: encodeComponent,
  });
  return client[route.method](
    `${path}?${queryString}`,
    file
      ? buildFileForm(file.name, file.content, body as Record<string, string>)
      : body,
  );
}
