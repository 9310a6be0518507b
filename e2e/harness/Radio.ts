import type { BrowserContext, Route, WebSocketRoute } from 'playwright-core';

/** A phone's connection to the network, which airplane mode cuts. */
export class Radio {
  private isOn = true;
  private sockets: WebSocketRoute[] = [];

  private constructor(
    private readonly context: BrowserContext,
    private readonly previewFiles: string,
  ) {}

  static async attach(context: BrowserContext, previewUrl: string): Promise<Radio> {
    const radio = new Radio(context, `${previewUrl}/**`);
    // Chromium's offline mode leaves open WebSockets open, so they pass through here.
    await context.routeWebSocket(/./, (socket) => radio.connect(socket));
    // A page loaded in airplane mode no longer counts as local, and must ask to reach loopback.
    await context.grantPermissions(['local-network-access']);
    return radio;
  }

  async turnOff(): Promise<void> {
    this.isOn = false;
    // The app itself is installed on a phone, so it still starts with no network.
    await this.context.route(this.previewFiles, fetchOutsideBrowser);
    await this.context.setOffline(true);
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async turnOn(): Promise<void> {
    this.isOn = true;
    await this.context.setOffline(false);
    await this.context.unroute(this.previewFiles, fetchOutsideBrowser);
  }

  private async connect(socket: WebSocketRoute): Promise<void> {
    if (this.isOn) this.sockets.push(socket, socket.connectToServer());
    else await socket.close();
  }
}

async function fetchOutsideBrowser(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}
