/** partysocket copies each message into a `MessageEvent`, which React Native keeps to itself. */
class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data?: unknown } = {}) {
    super(type);
    this.data = data;
  }
}

if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent });

export {};
