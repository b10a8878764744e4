import {z} from 'zod';
import type {ImageryProvider} from '../../src/map/types';

export interface BuildConfig {
  imagery: ImageryProvider | null;
  /** The base URL of a server that implements OSRM's API. */
  routeServerUrl: string | null;
}

const httpUrlSchema = z
  .string()
  .regex(/^https?:\/\/\S+$/, 'must be an http or https URL');

const imageryVariablesSchema = z.object({
  IMAGERY_URL_TEMPLATE: httpUrlSchema
    .includes('{z}')
    .includes('{x}')
    .includes('{y}'),
  IMAGERY_ATTRIBUTION: z.string().min(1),
  IMAGERY_MAX_ZOOM: z.coerce.number().int().min(1).max(22),
});

const routeVariablesSchema = z.object({ROUTE_SERVER_URL: httpUrlSchema});

type Environment = Record<string, string | undefined>;

function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid .env (see .env.example):\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

function parseImageryProvider(environment: Environment): ImageryProvider {
  const variables = parseVariables(imageryVariablesSchema, environment);
  return {
    urlTemplate: variables.IMAGERY_URL_TEMPLATE,
    attribution: variables.IMAGERY_ATTRIBUTION,
    maxZoom: variables.IMAGERY_MAX_ZOOM,
  };
}

/** @throws if a variable of `.env` is set but invalid. */
export function parseBuildConfig(environment: Environment): BuildConfig {
  return {
    imagery: environment.IMAGERY_URL_TEMPLATE
      ? parseImageryProvider(environment)
      : null,
    routeServerUrl: environment.ROUTE_SERVER_URL
      ? parseVariables(routeVariablesSchema, environment).ROUTE_SERVER_URL
      : null,
  };
}
