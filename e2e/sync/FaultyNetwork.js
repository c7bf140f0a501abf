export class InjectedFault extends Error {}

/** Carries one account's requests to the real server, and loses, repeats or replays them on command. */
export class FaultyNetwork {
  #pushes = [];
  #lastRepliesByDevice = new Map();

  /**
   * Sends `request` and resolves with its reply, subject to `fault`. `runConcurrentSteps` runs after the server has
   * handled the request, and before the device learns the outcome.
   */
  async sendRequest(request, { deviceIndex, fault, runConcurrentSteps }) {
    const { url, method, headers } = request;
    const body = method === 'POST' ? await request.text() : undefined;
    const deliverRequest = async () => {
      const response = await fetch(url, { method, headers, body });
      if (!response.ok) throw new Error(`${method} ${url} returned status=${response.status}`);
      return response.text();
    };
    if (method === 'POST') this.#pushes.push(deliverRequest);
    if (fault === 'lostRequest') throw new InjectedFault(fault);

    const lastReplies = this.#lastRepliesByDevice.get(deviceIndex) ?? new Map();
    const requestKey = `${url} ${body}`;
    const previousReply = lastReplies.get(requestKey);
    const reply = await deliverRequest();
    this.#lastRepliesByDevice.set(deviceIndex, lastReplies.set(requestKey, reply));
    await runConcurrentSteps();

    if (fault === 'lostReply') throw new InjectedFault(fault);
    if (fault === 'repeatedRequest') return new Response(await deliverRequest());
    return new Response(fault === 'repeatedReply' ? (previousReply ?? reply) : reply);
  }

  /** Delivers an earlier push again, or a lost one at last. Nobody receives the reply. */
  async replayPush(pushIndex) {
    await this.#pushes[pushIndex % this.#pushes.length]?.();
  }

  /** A reply cannot reach a process that started after it was sent. */
  discardReplies(deviceIndex) {
    this.#lastRepliesByDevice.delete(deviceIndex);
  }
}
