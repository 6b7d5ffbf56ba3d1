import type { paths } from './api-schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type AppPath = Exclude<keyof paths, '/healthz' | '/readyz' | `/v1/device-cloud/${string}`>;

/** Every operation that the app can call, such as `'GET /v1/homes/{homeId}'`. */
export type Route = {
  [Path in AppPath]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[AppPath];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends AppPath}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type ParameterInput<O> = O extends { parameters: infer P } ? Omit<P, 'header' | 'cookie'> : never;

type BodyInput<O> = O extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: never };

type SuccessResponse<O> = O extends { responses: infer Responses }
  ? Responses[Exclude<keyof Responses, 'default'>]
  : never;

/** The `path` parameters, `query` parameters and `body` of a route. */
export type RouteInput<R extends Route> = ParameterInput<Operation<R>> & BodyInput<Operation<R>>;

/** The body of a route's success response. */
export type RouteOutput<R extends Route> =
  SuccessResponse<Operation<R>> extends { content: infer Content } ? Content[keyof Content] : void;
