export class FakeWebSocket extends EventTarget {
  static instances: FakeWebSocket[] = [];

  binaryType = 'blob';
  onmessage: ((event: { data: unknown }) => void) | null = null;
  onclose: ((event: { code: number; reason: string }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    super();
    FakeWebSocket.instances.push(this);
  }
}
