/**
 * Routes the app's requests for the callable `name` through `interceptor`, until the test ends.
 * Returns an array that collects the input of each request.
 */
export function interceptCallable(
  name: string,
  interceptor: (sendRequest: () => Promise<Response>) => Promise<Response>,
) {
  const inputs = [];
  const previousFetch = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    if (!String(url).endsWith(`/${name}`)) return previousFetch(url, options);
    inputs.push(JSON.parse(options.body).data);
    return interceptor(() => previousFetch(url, options));
  };
  return inputs;
}
