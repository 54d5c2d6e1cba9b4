import { runSteps, type Steps } from '../utils/steps.js';
import {
  FeedPoller,
  type PollerDependencies,
  type PollResult,
} from './feedPoller.js';

/** A GTFS-Realtime message as it was downloaded, which is valid for any dataset. */
export interface ReceivedMessage {
  bytes: Buffer;
  /** That of the header, else the time of the download. */
  timestampSeconds: number;
}

interface MessageSource<Result> extends Pick<
  PollResult<unknown>,
  'maxAgeMs' | 'pollIntervalMs'
> {
  /** Resolves to `previous` if the feed has nothing to replace it. */
  loadMessage(previous: ReceivedMessage | null): Promise<ReceivedMessage>;
  matchMessage(message: ReceivedMessage): Steps<Result>;
}

/** Polls a feed and matches each message to one dataset, before any reader sees it. */
export interface MessagePoller<Result> {
  poller: FeedPoller<ReceivedMessage>;
  /** Returns the same object until the feed delivers another message. */
  getResult(): Result | null;
  restoreMessage(message: ReceivedMessage): void;
  /** Matches a message that was restored, or inherited from another dataset's poller. */
  matchLastMessage(): Promise<void>;
}

export function createMessagePoller<Result>(
  { loadMessage, matchMessage, ...timing }: MessageSource<Result>,
  dependencies: PollerDependencies,
): MessagePoller<Result> {
  const resultsByMessage = new WeakMap<ReceivedMessage, Result>();

  async function matchOnce(message: ReceivedMessage | null): Promise<void> {
    if (message && !resultsByMessage.has(message)) {
      resultsByMessage.set(message, await runSteps(matchMessage(message)));
    }
  }

  function toPollResult(value: ReceivedMessage): PollResult<ReceivedMessage> {
    return { value, updatedAtMs: value.timestampSeconds * 1000, ...timing };
  }

  const poller: FeedPoller<ReceivedMessage> = new FeedPoller(async () => {
    const message = await loadMessage(poller.getLastValue());
    await matchOnce(message);
    return toPollResult(message);
  }, dependencies);

  return {
    poller,
    restoreMessage: message => poller.restoreResult(toPollResult(message)),
    matchLastMessage: () => matchOnce(poller.getLastValue()),

    getResult() {
      const message = poller.getLastValue();
      return message && (resultsByMessage.get(message) ?? null);
    },
  };
}
