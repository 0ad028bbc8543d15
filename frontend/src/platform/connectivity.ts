/**
 * Reports the network interface only. A connected device may still not reach
 * the server, so the offline state is derived from failed requests.
 */
export interface Connectivity {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
