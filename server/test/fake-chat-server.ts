import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: { messages: { role: string; content: string }[] };
}

export interface FakeResponse {
  status: number;
  body: string;
}

export function createCompletionResponse(output: unknown, finishReason = 'stop'): FakeResponse {
  const choices = [{ message: { content: JSON.stringify(output) }, finish_reason: finishReason }];
  return { status: 200, body: JSON.stringify({ choices, usage: { prompt_tokens: 1000, completion_tokens: 300 } }) };
}

/** A chat-completions server on a free loopback port. With a null `response` it never answers. */
export class FakeChatServer {
  requests: RecordedRequest[] = [];
  response: FakeResponse | null = null;

  private readonly httpServer = createServer(async (request, response) => {
    this.requests.push({ url: request.url, headers: request.headers, body: JSON.parse(await text(request)) });
    if (this.response) response.writeHead(this.response.status).end(this.response.body);
  });

  /** Returns the base URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}/v1`;
  }

  stop(): void {
    this.httpServer.closeAllConnections();
    this.httpServer.close();
  }
}
