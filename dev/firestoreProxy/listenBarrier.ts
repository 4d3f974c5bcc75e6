/**
 * No response marks the end of a Listen request. The emulator handles a stream's
 * requests in order, so the removal of a target added after that request does.
 */
import {parse} from 'protobufjs';
import {createFrame, getFrameMessage} from './grpcFrames';

/** The SDK counts its target IDs up from 1. */
const BARRIER_TARGET_ID = 2 ** 31 - 1;
const TARGET_CHANGE_REMOVE = 2;

// The fields of google.firestore.v1 that the barrier uses.
const {root} = parse(`
  syntax = "proto3";
  message CollectionSelector { string collection_id = 2; }
  message StructuredQuery { repeated CollectionSelector from = 2; }
  message QueryTarget { string parent = 1; StructuredQuery structured_query = 2; }
  message Target { QueryTarget query = 2; int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  message TargetChange { int32 type = 1; repeated int32 target_ids = 2; }
  message ListenResponse { TargetChange target_change = 2; }
`);
const listenRequestType = root.lookupType('ListenRequest');
const listenResponseType = root.lookupType('ListenResponse');

interface ListenResponse {
  targetChange?: {type: number; targetIds: number[]} | null;
}

/** Adds a target and removes it. If the rules deny it, the denial is its only removal. */
export function createBarrierFrames(database: string): Buffer {
  const query = {
    parent: `${database}/documents`,
    structuredQuery: {from: [{collectionId: 'listenBarrier'}]},
  };
  return Buffer.concat(
    [
      {database, addTarget: {query, targetId: BARRIER_TARGET_ID}},
      {database, removeTarget: BARRIER_TARGET_ID},
    ].map(request => createFrame(listenRequestType.encode(request).finish())),
  );
}

export function parseListenResponse(frame: Buffer) {
  const {targetChange} = listenResponseType.decode(
    getFrameMessage(frame),
  ) as ListenResponse;
  const isBarrier = targetChange?.targetIds[0] === BARRIER_TARGET_ID;
  return {
    isBarrier,
    isRequestEnd: isBarrier && targetChange.type === TARGET_CHANGE_REMOVE,
  };
}
