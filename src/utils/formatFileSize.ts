import {formatNumber} from './formatNumber';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** "1.7 MB". A size below 1 MB is in KB, so that only an empty size reads "0 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes > 0 && sizeBytes < BYTES_PER_MEGABYTE
    ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))}\u00a0KB`
    : `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE)}\u00a0MB`;
}
