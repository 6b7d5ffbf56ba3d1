import { create, type Method } from 'axios';

/** Returns a function that resolves to the response body, and names the request if it is refused. */
export function createHttpClient(baseURL: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = create({ baseURL, headers, proxy: false, validateStatus: null });
  return async <Body = void>(method: Method, url: string, data?: object) => {
    const response = await http.request<Body>({ method, url, data });
    if (response.status >= 400) {
      throw new Error(`${method} ${url}: ${response.status} ${JSON.stringify(response.data)}`);
    }
    return response.data;
  };
}
