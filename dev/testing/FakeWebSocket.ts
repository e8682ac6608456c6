/** Replaces the global WebSocket. It never connects, so a test calls its handlers. */
export class FakeWebSocket {
  static lastInstance: FakeWebSocket;

  onopen?: () => void;
  onmessage?: () => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.lastInstance = this;
  }
}
