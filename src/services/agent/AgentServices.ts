/** An accepted TCP connection. Text is sent as UTF-8. Once the connection is closed, each method does nothing. */
export interface Connection {
  write(text: string): void;
  /** Sends `text` in full, then closes. */
  end(text: string): void;
  destroy(): void;
}

export interface ConnectionHandlers {
  onData(bytes: Uint8Array): void;
  /** Called once, whichever side closes. */
  onClose(): void;
}

export interface ListenerHandlers {
  onListening(port: number): void;
  onConnection(connection: Connection): ConnectionHandlers;
  /** The port could not be opened, or no longer accepts connections. */
  onError(error: Error): void;
}

export interface SocketService {
  /** Listens on `port` of 127.0.0.1. Returns the function that stops accepting connections. */
  listen(port: number, handlers: ListenerHandlers): () => void;
}

export interface Keychain {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
}

export interface AgentServices {
  readonly sockets: SocketService;
  readonly keychain: Keychain;
  /** Returns bytes from a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
}
