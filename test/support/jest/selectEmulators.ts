/** Points this Jest worker at its own emulators, when `npm test` has started them. */
const workerOffsets = process.env.COUNTALONG_WORKER_PORT_OFFSETS?.split(',');

if (workerOffsets) {
  const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
  process.env.COUNTALONG_PORT_OFFSET =
    workerOffsets[workerIndex % workerOffsets.length];
}
