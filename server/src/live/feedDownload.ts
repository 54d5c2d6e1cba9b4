import { buffer, json } from 'node:stream/consumers';
import { streamDownload, type DownloadLimits } from '../utils/download.js';

const LIVE_FEED_LIMITS: DownloadLimits = {
  timeoutMs: 10_000,
  maxBytes: 16 * 1024 ** 2,
};

export function downloadFeedBytes(url: string): Promise<Buffer> {
  return buffer(streamDownload(url, LIVE_FEED_LIMITS));
}

export function downloadFeedJson(url: string): Promise<unknown> {
  return json(streamDownload(url, LIVE_FEED_LIMITS));
}
