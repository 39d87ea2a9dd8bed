/** HTTP and WebSocket over the platform's own networking. */
export const networkTransport = {
  httpAdapter: 'xhr',
  createWebSocket: (url) => new WebSocket(url),
};
