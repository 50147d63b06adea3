import type { Links } from '../../src/platform/system';
import { Emitter } from './Emitter';

export class FakeLinks implements Links {
  private readonly urls = new Emitter<string>();
  readonly onUrl = this.urls.subscribe;

  constructor(
    private initialUrl: string | null,
    readonly openUrl: Links['openUrl'],
    readonly openAppSettings: Links['openAppSettings'],
  ) {}

  async getInitialUrl(): Promise<string | null> {
    const { initialUrl } = this;
    this.initialUrl = null;
    return initialUrl;
  }

  /** Delivers `url` as if the person had tapped it in another app. */
  sendUrl(url: string): void {
    this.urls.emit(url);
  }
}
