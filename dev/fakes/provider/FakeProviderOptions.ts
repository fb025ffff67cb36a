export interface FakeProviderOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  getNow: () => Date;
  webhookUrl: string;
}
