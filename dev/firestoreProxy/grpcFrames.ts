import type {Readable} from 'node:stream';

/** A gRPC frame starts with a compression flag and the message's 32-bit length. */
const HEADER_LENGTH = 5;

export function createFrame(message: Uint8Array): Buffer {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

export function getFrameMessage(frame: Buffer): Buffer {
  return frame.subarray(HEADER_LENGTH);
}

/** Calls `listener` with each complete frame of `stream`, header included. */
export function subscribeToFrames(
  stream: Readable,
  listener: (frame: Buffer) => void,
): void {
  let buffered = Buffer.alloc(0);
  stream.on('data', (chunk: Buffer) => {
    buffered = Buffer.concat([buffered, chunk]);
    while (buffered.length >= HEADER_LENGTH) {
      const frameLength = HEADER_LENGTH + buffered.readUInt32BE(1);
      if (buffered.length < frameLength) {
        return;
      }
      listener(buffered.subarray(0, frameLength));
      buffered = buffered.subarray(frameLength);
    }
  });
}
