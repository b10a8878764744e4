import axios, {isAxiosError} from 'axios';
import {getErrorMessage} from '../../util/errors';
import {ReadError} from '../readError';
import type {ReadFailure} from '../readError';
import type {Transcript} from '../transcript';
import {
  buildCompletionRequest,
  parseCompletionResponse,
} from './chatCompletion';
import {resolveCompletionsUrl} from './serverUrl';

export interface ReadingServer {
  url: string;
  model: string;
  /** Empty for a server that needs no key. */
  apiKey: string;
}

function getHttpFailure(status: number | undefined): ReadFailure {
  if (!status) {
    return 'unreachable';
  }
  if (status === 401 || status === 403) {
    return 'unauthorized';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500 ? 'serverError' : 'badRequest';
}

function throwHttpError(error: unknown): never {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  throw new ReadError(
    getHttpFailure(status),
    `The reading request failed: ${getErrorMessage(error)}`,
  );
}

export async function requestTranscript(
  {url, model, apiKey}: ReadingServer,
  imageDataUrl: string,
  signal?: AbortSignal,
): Promise<Transcript> {
  const response = await axios
    .post(
      resolveCompletionsUrl(url),
      buildCompletionRequest(model, imageDataUrl),
      {
        headers: apiKey ? {Authorization: `Bearer ${apiKey}`} : {},
        signal,
      },
    )
    .catch(throwHttpError);
  return parseCompletionResponse(response.data);
}
