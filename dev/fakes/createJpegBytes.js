import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

const GREY_SQUARE_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcp' +
    'LDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAA' +
    'AAD/2gAIAQEAAD8AP//Z',
  'base64',
);
// The start-of-image marker and the JFIF segment.
const HEADER_LENGTH = 20;
const COMMENT_MARKER = [0xff, 0xfe];

/** Returns a valid 8 x 8 JPEG. A random comment segment makes each result distinct. */
export function createJpegBytes() {
  const comment = Buffer.from(randomUUID());
  const commentSegment = [...COMMENT_MARKER, 0, comment.length + 2, ...comment];
  return Uint8Array.from([...GREY_SQUARE_JPEG].toSpliced(HEADER_LENGTH, 0, ...commentSegment));
}
