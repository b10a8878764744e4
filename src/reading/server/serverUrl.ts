const SERVER_URL_PATTERN =
  /^(https?):\/\/(\[[\da-f:]+\]|[\w.-]+)(:\d+)?(\/[^\s?#]*)?$/i;

const LOCAL_HOST_PATTERNS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/i,
  /^[a-z][\w-]*$/i,
  /\.local$/i,
];

/** Plain HTTP would expose the photo and the API key outside the local network. */
export function findServerUrlProblem(
  url: string,
): 'urlInvalid' | 'urlInsecure' | null {
  const match = SERVER_URL_PATTERN.exec(url);
  if (!match) {
    return 'urlInvalid';
  }
  const [, scheme, host] = match;
  const isLocal = LOCAL_HOST_PATTERNS.some(pattern => pattern.test(host));
  return scheme.toLowerCase() === 'https' || isLocal ? null : 'urlInsecure';
}

/** Accepts a bare origin, an API base such as `/v1`, or the full endpoint. */
export function resolveCompletionsUrl(url: string): string {
  const baseUrl = url.replace(/(\/chat\/completions)?\/*$/, '');
  const hasApiVersion = /[^/]\/v\d\w*(\/|$)/.test(baseUrl);
  return `${baseUrl}${hasApiVersion ? '' : '/v1'}/chat/completions`;
}
