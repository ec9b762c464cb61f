export interface SocketOptions {
  url: string;
  /** Sent as soon as the socket opens. */
  firstMessage: string;
  onMessage(text: string): void;
  /** Also reports a failure to connect. It is not called after the returned function. */
  onClose(code: number): void;
}

export interface Sockets {
  /** Opens a WebSocket, and returns the function that closes it. */
  openSocket(options: SocketOptions): () => void;
}
