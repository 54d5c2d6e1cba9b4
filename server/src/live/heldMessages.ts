import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { heldMessages } from '../db/schema/heldMessages.js';
import type { LiveFeeds } from './liveFeeds.js';
import type { ReceivedMessage } from './messagePoller.js';

/** Carries cancellations and alerts over a restart during a feed's outage. A healthy feed writes nothing. */
export interface HeldMessageStore {
  /** By feed key. */
  loadMessages(): Promise<Map<string, ReceivedMessage>>;
  /** Stores the last message of each interrupted feed, and deletes that of each recovered one. */
  saveMessages(liveFeeds: LiveFeeds): Promise<void>;
}

export function createHeldMessageStore(database: Database): HeldMessageStore {
  let storedByFeedKey = new Map<string, ReceivedMessage>();

  // Another process may have stored a newer message, which neither query touches.
  const isNotNewerThan = ({ timestampSeconds }: ReceivedMessage): SQL =>
    lte(heldMessages.timestampSeconds, timestampSeconds);

  async function storeMessage(
    feedKey: string,
    message: ReceivedMessage,
  ): Promise<void> {
    await database
      .insert(heldMessages)
      .values({ feedKey, ...message })
      .onConflictDoUpdate({
        target: heldMessages.feedKey,
        set: message,
        setWhere: isNotNewerThan(message),
      });
    storedByFeedKey.set(feedKey, message);
  }

  async function deleteMessage(
    feedKey: string,
    message: ReceivedMessage,
  ): Promise<void> {
    await database
      .delete(heldMessages)
      .where(and(eq(heldMessages.feedKey, feedKey), isNotNewerThan(message)));
    storedByFeedKey.delete(feedKey);
  }

  return {
    async loadMessages() {
      const rows = await database.select().from(heldMessages);
      storedByFeedKey = new Map(
        rows.map(({ feedKey, ...message }) => [feedKey, message]),
      );
      return storedByFeedKey;
    },

    async saveMessages({ messagePollersByFeedKey }) {
      for (const [feedKey, { poller }] of messagePollersByFeedKey) {
        const message = poller.getLastValue();
        const stored = storedByFeedKey.get(feedKey);
        const { state, lastError } = poller.getHealth();
        const isHealthy = state === 'ok' && lastError === null;

        if (isHealthy && stored) {
          await deleteMessage(feedKey, stored);
        } else if (!isHealthy && message && message !== stored) {
          await storeMessage(feedKey, message);
        }
      }
    },
  };
}
