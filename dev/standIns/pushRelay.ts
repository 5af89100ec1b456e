import type { Response } from 'express';
import { SignedService, type Answer, type Message } from './signedService';

// The app's content security policy lets it frame another origin, but not fetch from one.
const bridge = `<!doctype html>
<html lang="en">
<title>Push</title>
<script>
  new EventSource('events' + location.search).onmessage = ({ data }) => parent.postMessage(JSON.parse(data), '*');
</script>
</html>`;

/** Carries alerts to the browsers in which the local `PushGateway` has registered. */
export class PushRelay extends SignedService {
  /** The token of each device that is listening. */
  readonly devices = new Map<Response, string>();

  constructor(url: string) {
    super(url);
    this.router
      .get('/bridge', (_request, response) => response.send(bridge))
      .get('/events', (request, response) => {
        response.type('text/event-stream').flushHeaders();
        this.devices.set(response, String(request.query.token));
        response.on('close', () => this.devices.delete(response));
      });
  }

  /** With no tokens, it goes to every device. */
  fire(alert: object, tokens?: string[]) {
    for (const [device, token] of this.devices) {
      if (!tokens || tokens.includes(token))
        device.write(`data: ${JSON.stringify(alert)}\n\n`);
    }
  }

  protected override handle(message: Message): Answer {
    const answer = super.handle(message);
    if (answer[0] === 200) this.fire(message.alert, message.tokens);
    return answer;
  }
}
